/** Returns a function that runs async tasks one at a time, in call order, and returns their results. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();

  return function enqueueTask(runTask) {
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
