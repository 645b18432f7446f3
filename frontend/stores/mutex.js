/** Returns a function that runs async tasks one at a time, in call order. */
export function createMutex() {
  let previousTask = Promise.resolve();

  return function runExclusive(task) {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
