/** Works each answer out once. One that outlives a single job needs a `limit`, at which it starts afresh. */
export function remembered<Key, Value>(work: (key: Key) => Value, limit = Infinity) {
  const answers = new Map<Key, Value>();
  return (key: Key) => {
    const known = answers.get(key);
    if (known !== undefined || answers.has(key)) return known as Value;
    if (answers.size >= limit) answers.clear();
    const answer = work(key);
    answers.set(key, answer);
    return answer;
  };
}
