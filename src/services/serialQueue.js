/** Returns `enqueueTask(task)`, which runs each task after the previous one has settled. */
export function createSerialQueue() {
  let previousResult = Promise.resolve();
  return function enqueueTask(task) {
    const result = previousResult.then(() => task());
    previousResult = Promise.allSettled([result]);
    return result;
  };
}
