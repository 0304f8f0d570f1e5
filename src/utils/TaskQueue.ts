/** Runs asynchronous tasks one at a time, in the order of the `runTask` calls. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    // A rejection belongs to the caller of that task, and does not stop the next task.
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
