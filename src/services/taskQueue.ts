export type TaskQueue = ReturnType<typeof createTaskQueue>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    // The caller receives the rejection; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
