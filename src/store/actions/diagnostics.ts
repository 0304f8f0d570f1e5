import type { ErrorEntry } from '../../services/storage/storageKeys';
import type { AppStores } from '../AppStores';

export function retrySave({ database }: AppStores): void {
  database.flush();
}

export function readErrorLog({ errorLog }: AppStores): Promise<ErrorEntry[]> {
  return errorLog.readEntries();
}

export function recordRenderError({ errorLog }: AppStores, error: unknown): void {
  errorLog.recordError('render', error);
}
