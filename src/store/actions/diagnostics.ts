import type { AppStores } from '../AppStores';

export function retrySave({ database }: AppStores): void {
  database.flush();
}

export function recordRenderError({ errorLog }: AppStores, error: unknown): void {
  errorLog.recordError('render', error);
}
