import {
  ARCHIVE_VERSION,
  getPartName,
  MANIFEST_DIGEST_ENTRY,
  MANIFEST_ENTRY,
  serializeEntry,
  type Manifest,
} from '../../domain/backup/archiveFormat';
import { MAX_KEYS_PER_CALL } from '../storage/storageAccess';
import type { BackupWorkspace } from './BackupFiles';

/** In characters. It bounds the memory that a backup and a restore need. */
const MAX_PART_LENGTH = 1_000_000;

/** Stages storage values as parts that each fit one storage write, and then their manifest. */
export class EntryWriter {
  private readonly partDigests: string[] = [];
  private readonly values = new Map<string, string>();
  private partLength = 0;

  constructor(private readonly workspace: BackupWorkspace) {}

  async addValues(jsonByKeyName: Map<string, string>): Promise<void> {
    for (const [keyName, json] of jsonByKeyName) {
      this.values.set(keyName, json);
      this.partLength += json.length;
      if (this.partLength >= MAX_PART_LENGTH || this.values.size >= MAX_KEYS_PER_CALL) {
        await this.writePart();
      }
    }
  }

  async writeManifest(fields: Omit<Manifest, 'archiveVersion' | 'partDigests'>): Promise<void> {
    const { workspace, partDigests } = this;
    await this.writePart();
    const manifest: Manifest = { archiveVersion: ARCHIVE_VERSION, ...fields, partDigests };
    await workspace.writeEntry(MANIFEST_ENTRY, serializeEntry(manifest));
    await workspace.writeEntry(MANIFEST_DIGEST_ENTRY, await workspace.hashEntry(MANIFEST_ENTRY));
  }

  private async writePart(): Promise<void> {
    const name = getPartName(this.partDigests.length);
    await this.workspace.writeEntry(name, serializeEntry(Object.fromEntries(this.values)));
    this.partDigests.push(await this.workspace.hashEntry(name));
    this.values.clear();
    this.partLength = 0;
  }
}
