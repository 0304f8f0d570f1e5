import {
  ARCHIVE_VERSION,
  assertValidEntries,
  getExpandedBytes,
  MANIFEST_DIGEST_ENTRY,
  MANIFEST_ENTRY,
  manifestSchema,
  manifestVersionsSchema,
  matchParts,
  parseEntry,
  partSchema,
  type ArchiveEntry,
  type Manifest,
  type PartEntry,
} from '../../domain/backup/archiveFormat';
import { BackupError } from '../../domain/backup/BackupError';
import type { TaskContext } from '../../types/TaskContext';
import { splitIntoChunks } from '../../utils/collections';
import { throwIfAborted } from '../../utils/taskContext';
import { SCHEMA_VERSION } from '../storage/migrations/migrateStorage';
import type { BackupWorkspace } from './BackupFiles';

/** Bounds the plaintext on disk, and the time until a cancellation takes effect. */
const PARTS_PER_EXTRACTION = 16;

/** An archive whose manifest has been verified. */
export interface UnlockedArchive {
  recoveryCode: string;
  manifest: Manifest;
  parts: PartEntry[];
}

/** Lets the user pick a file, and checks it without extracting. Resolves to null on cancellation. */
export async function pickArchive(workspace: BackupWorkspace): Promise<ArchiveEntry[] | null> {
  const fileName = await workspace.pickArchive().catch(() => {
    throw new BackupError('unavailableFile');
  });
  if (fileName === null) {
    return null;
  }
  const entries = await workspace.listEntries().catch(() => {
    // The directory is at the end of a ZIP file, so a truncated one has none.
    throw new BackupError(/\.zip$/i.test(fileName) ? 'truncated' : 'notBackup');
  });
  assertValidEntries(entries);
  await assertFreeSpace(workspace, entries);
  return entries;
}

export async function unlockArchive(
  workspace: BackupWorkspace,
  entries: ArchiveEntry[],
  recoveryCode: string,
): Promise<UnlockedArchive> {
  const text = await readManifestText(workspace, recoveryCode).finally(() =>
    workspace.deleteEntries(),
  );
  const { archiveVersion, schemaVersion } = parseEntry(manifestVersionsSchema, text);
  if (archiveVersion > ARCHIVE_VERSION || schemaVersion > SCHEMA_VERSION) {
    throw new BackupError('newerFormat');
  }
  const manifest = parseEntry(manifestSchema, text);
  return { recoveryCode, manifest, parts: matchParts(manifest, entries) };
}

/** Calls `onPart` with the storage values of each part, once its digest is verified. */
export async function readParts(
  workspace: BackupWorkspace,
  { recoveryCode, parts }: UnlockedArchive,
  { signal, onProgress }: TaskContext,
  onPart: (jsonByKeyName: Record<string, string>) => Promise<void>,
): Promise<void> {
  for (const batch of splitIntoChunks(parts, PARTS_PER_EXTRACTION)) {
    try {
      await extractParts(workspace, batch, recoveryCode);
      for (const part of batch) {
        throwIfAborted(signal);
        onProgress(parts.indexOf(part) / parts.length);
        await onPart(parseEntry(partSchema, await workspace.readEntry(part.name)));
      }
    } finally {
      await workspace.deleteEntries();
    }
  }
}

/**
 * iOS reports a corrupt entry as a wrong password, so the error code cannot tell them apart.
 * A wrong code fails both entries, and a changed byte only one.
 */
async function readManifestText(workspace: BackupWorkspace, recoveryCode: string): Promise<string> {
  const extractText = (name: string): Promise<string | null> =>
    workspace
      .extractEntries([name], recoveryCode)
      .then(() => workspace.readEntry(name))
      .catch(() => null);

  const text = await extractText(MANIFEST_ENTRY);
  const digest = await extractText(MANIFEST_DIGEST_ENTRY);
  if (text === null && digest === null) {
    throw new BackupError('wrongCode');
  }
  if (text === null || digest !== (await workspace.hashEntry(MANIFEST_ENTRY))) {
    throw new BackupError('corrupt');
  }
  return text;
}

/** iOS verifies neither the authentication code nor the CRC, so each digest is compared. */
async function extractParts(
  workspace: BackupWorkspace,
  parts: PartEntry[],
  recoveryCode: string,
): Promise<void> {
  // Checked again, so that a disk that has filled since is not reported as a corrupt file.
  await assertFreeSpace(workspace, parts);
  const names = parts.map(({ name }) => name);
  const digests = await workspace
    .extractEntries(names, recoveryCode)
    .then(() => Promise.all(names.map(name => workspace.hashEntry(name))))
    .catch(() => null);
  if (digests === null || parts.some(({ digest }, index) => digest !== digests[index])) {
    throw new BackupError('corrupt');
  }
}

async function assertFreeSpace(workspace: BackupWorkspace, entries: ArchiveEntry[]): Promise<void> {
  if (getExpandedBytes(entries) > (await workspace.getFreeBytes())) {
    throw new BackupError('insufficientSpace');
  }
}
