/** Lets the caller of a long task cancel it and follow its progress. */
export interface TaskContext {
  signal: AbortSignal;
  /** `share` is from 0 to 1. */
  onProgress(share: number): void;
}
