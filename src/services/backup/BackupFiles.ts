import type { ArchiveEntry } from '../../domain/backup/archiveFormat';
import type { TaskContext } from '../../types/TaskContext';

export interface BackupFiles {
  /** Creates no file until the workspace is used. */
  createWorkspace(): BackupWorkspace;
  /** Deletes the files of every workspace, including those that a kill left behind. */
  deleteWorkspaces(): Promise<void>;
}

/**
 * The temporary files of one backup or restore: one archive, and its staged entries.
 * A staged entry is plaintext, in ASCII.
 */
export interface BackupWorkspace {
  writeEntry(name: string, text: string): Promise<void>;
  readEntry(name: string): Promise<string>;
  /** The SHA-256 digest, in lower-case hexadecimal. */
  hashEntry(name: string): Promise<string>;
  deleteEntries(): Promise<void>;

  /** Encrypts the staged entries into an AES-256 ZIP archive. */
  createArchive(fileName: string, password: string, context: TaskContext): Promise<void>;
  /** Presents the system's save dialog. Resolves to false if the user cancels it. */
  saveArchive(): Promise<boolean>;
  /** Presents the system's file picker. Resolves to the file's name, or to null on cancellation. */
  pickArchive(): Promise<string | null>;
  /** Extracts nothing. Rejects if the archive has no readable ZIP directory. */
  listEntries(): Promise<ArchiveEntry[]>;
  /** Stages the entries. On iOS it can resolve for a corrupt one. */
  extractEntries(names: string[], password: string): Promise<void>;

  getFreeBytes(): Promise<number>;
  /** Deletes the archive and the staged entries. */
  deleteFiles(): Promise<void>;
}
