/** Works each answer out once. For the length of one job whose inputs repeat, such as the cells of a file. */
export function remembered<Key, Value>(work: (key: Key) => Value) {
  const answers = new Map<Key, Value>();
  return (key: Key) => {
    if (!answers.has(key)) answers.set(key, work(key));
    return answers.get(key) as Value;
  };
}
