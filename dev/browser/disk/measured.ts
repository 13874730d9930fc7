/** A phone spends none of this time, so a benchmark subtracts these entries. */
export async function measured<T>(name: 'stand-in:load' | 'stand-in:save', job: () => Promise<T>): Promise<T> {
  const start = performance.now();
  try {
    return await job();
  } finally {
    performance.measure(name, { start });
  }
}
