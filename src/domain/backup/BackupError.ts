export type BackupErrorCode =
  | 'unavailableFile'
  | 'notBackup'
  | 'truncated'
  | 'unexpectedEntry'
  | 'missingEntry'
  | 'corrupt'
  | 'tooLarge'
  | 'insufficientSpace'
  | 'wrongCode'
  | 'newerFormat';

/** A backup file was rejected. */
export class BackupError extends Error {
  readonly name = 'BackupError';

  constructor(readonly code: BackupErrorCode) {
    super(`The backup file was rejected with code "${code}"`);
  }
}
