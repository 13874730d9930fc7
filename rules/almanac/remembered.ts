/** Remembers a pure function's answers, and starts afresh when it holds `limit` of them. */
export function remembered<Key, Value>(limit: number, work: (key: Key) => Value) {
  const answers = new Map<Key, Value>();
  return (key: Key) => {
    let answer = answers.get(key);
    if (answer === undefined) {
      if (answers.size >= limit) answers.clear();
      answer = work(key);
      answers.set(key, answer);
    }
    return answer;
  };
}
