import type { KeyValueStorage } from '../KeyValueStorage';

/** `share` is from 0 to 1. */
export type ProgressListener = (share: number) => void;

/**
 * Converts storage to the next format. A kill restarts it, so it must skip what it has converted.
 * It resolves to the entries that must be stored together with the new version.
 */
export type Migration = (
  storage: KeyValueStorage,
  onProgress: ProgressListener,
) => Promise<Record<string, string>>;
