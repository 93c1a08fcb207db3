/** Returns a function whose calls of `task` run one after another, in order. */
export function serializeCalls<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let lastCall = Promise.resolve();
  return (...args) => {
    const runTask = () => task(...args);
    lastCall = lastCall.then(runTask, runTask);
    return lastCall;
  };
}
