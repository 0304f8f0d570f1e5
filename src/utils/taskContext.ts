import type { TaskContext } from '../types/TaskContext';

/** The context of a subtask, whose progress covers `startShare` to `endShare` of the whole. */
export function createSubtaskContext(
  { signal, onProgress }: TaskContext,
  startShare: number,
  endShare: number,
): TaskContext {
  return { signal, onProgress: share => onProgress(startShare + share * (endShare - startShare)) };
}

/** React Native's `AbortSignal` lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('signal.aborted is true');
  }
}
