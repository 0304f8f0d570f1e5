// The layout of a backup file: see docs/backup.md.
import { z } from 'zod';
import { getSum } from '../../utils/math';
import { BackupError } from './BackupError';

/** The version of the manifest and the parts. `schemaVersion` versions the values in the parts. */
export const ARCHIVE_VERSION = 1;

export const MANIFEST_ENTRY = 'manifest.json';
export const MANIFEST_DIGEST_ENTRY = 'manifest.sha256';
const ENTRY_NAME_PATTERN = /^(manifest\.(json|sha256)|part-\d+\.json)$/;

const MAX_EXPANDED_BYTES = 4e9;
/** An entry is read into memory whole. */
const MAX_ENTRY_BYTES = 16e6;

export interface ArchiveEntry {
  name: string;
  expandedBytes: number;
  isEncrypted: boolean;
}

const dataCountsSchema = z.object({
  classCount: z.int(),
  studentCount: z.int(),
  sessionCount: z.int(),
  strapCount: z.int(),
});
export type DataCounts = z.infer<typeof dataCountsSchema>;

/** The fields that the manifest has in every version. */
export const manifestVersionsSchema = z.object({
  archiveVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

export const manifestSchema = manifestVersionsSchema.extend({
  createdAt: z.iso.datetime(),
  counts: dataCountsSchema,
  /** The SHA-256 digest of each part, by index. */
  partDigests: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** JSON values by storage key. */
export const partSchema = z.record(z.string(), z.string());

export function getPartName(index: number): string {
  return `part-${index}.json`;
}

/** JSON with every non-ASCII character escaped, so that one character is one byte. */
export function serializeEntry(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uFFFF]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function parseEntry<Value>(schema: z.ZodType<Value>, text: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new BackupError('corrupt');
  }
}

export function getExpandedBytes(entries: ArchiveEntry[]): number {
  return getSum(entries.map(entry => entry.expandedBytes));
}

/** The checks that need neither the recovery code nor an extracted entry. */
export function assertValidEntries(entries: ArchiveEntry[]): void {
  const validNames = new Set(
    entries.map(({ name }) => name).filter(name => ENTRY_NAME_PATTERN.test(name)),
  );
  if (validNames.size === 0 || !entries.some(entry => entry.isEncrypted)) {
    throw new BackupError('notBackup');
  }
  if (validNames.size < entries.length || !entries.every(entry => entry.isEncrypted)) {
    throw new BackupError('unexpectedEntry');
  }
  if (!validNames.has(MANIFEST_ENTRY) || !validNames.has(MANIFEST_DIGEST_ENTRY)) {
    throw new BackupError('missingEntry');
  }
  if (
    getExpandedBytes(entries) > MAX_EXPANDED_BYTES ||
    entries.some(entry => entry.expandedBytes > MAX_ENTRY_BYTES)
  ) {
    throw new BackupError('tooLarge');
  }
}

export interface PartEntry extends ArchiveEntry {
  digest: string;
}

/** Pairs each digest of `manifest` with its entry. Throws unless they match one to one. */
export function matchParts(manifest: Manifest, entries: ArchiveEntry[]): PartEntry[] {
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  entriesByName.delete(MANIFEST_ENTRY);
  entriesByName.delete(MANIFEST_DIGEST_ENTRY);
  if (entriesByName.size > manifest.partDigests.length) {
    throw new BackupError('unexpectedEntry');
  }
  return manifest.partDigests.map((digest, index) => {
    const entry = entriesByName.get(getPartName(index));
    if (entry === undefined) {
      throw new BackupError('missingEntry');
    }
    return { ...entry, digest };
  });
}
