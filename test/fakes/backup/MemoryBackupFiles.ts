import type { ArchiveEntry } from '../../../src/domain/backup/archiveFormat';
import type { BackupFiles, BackupWorkspace } from '../../../src/services/backup/BackupFiles';
import type { TaskContext } from '../../../src/types/TaskContext';

export interface ArchiveCodec<Archive> {
  createArchive(
    textByName: Map<string, string>,
    password: string,
    context: TaskContext,
  ): Promise<Archive>;
  listEntries(archive: Archive): Promise<ArchiveEntry[]>;
  extractEntry(archive: Archive, name: string, password: string): Promise<string>;
  hashText(text: string): Promise<string>;
}

export interface ArchiveFile<Archive> {
  name: string;
  archive: Archive;
}

export interface FileDialogs<Archive> {
  /** Resolves to false on cancellation. */
  saveFile(file: ArchiveFile<Archive>): Promise<boolean>;
  /** Resolves to null on cancellation. */
  pickFile(): Promise<ArchiveFile<Archive> | null>;
}

/** Keeps each workspace in memory. `codec` decides the format of an archive. */
export class MemoryBackupFiles<
  Archive,
  Dialogs extends FileDialogs<Archive> = FileDialogs<Archive>,
> implements BackupFiles {
  freeBytes = Infinity;
  private readonly workspaces: MemoryWorkspace<Archive>[] = [];

  constructor(
    readonly codec: ArchiveCodec<Archive>,
    readonly dialogs: Dialogs,
  ) {}

  createWorkspace(): BackupWorkspace {
    const workspace = new MemoryWorkspace<Archive>(this);
    this.workspaces.push(workspace);
    return workspace;
  }

  async deleteWorkspaces(): Promise<void> {
    await Promise.all(this.workspaces.map(workspace => workspace.deleteFiles()));
  }

  /** The names of the staged entries and the archives of every workspace. */
  listFileNames(): string[] {
    return this.workspaces.flatMap(({ entries, file }) => [
      ...entries.keys(),
      ...(file ? [file.name] : []),
    ]);
  }
}

class MemoryWorkspace<Archive> implements BackupWorkspace {
  readonly entries = new Map<string, string>();
  file: ArchiveFile<Archive> | null = null;

  constructor(private readonly device: MemoryBackupFiles<Archive>) {}

  async writeEntry(name: string, text: string) {
    if (text.length > this.device.freeBytes) {
      throw new Error(`text.length ${text.length} exceeds freeBytes ${this.device.freeBytes}`);
    }
    this.entries.set(name, text);
  }

  async readEntry(name: string) {
    const text = this.entries.get(name);
    if (text === undefined) {
      throw new Error(`Entry "${name}" is not staged`);
    }
    return text;
  }

  async hashEntry(name: string) {
    return this.device.codec.hashText(await this.readEntry(name));
  }

  async deleteEntries() {
    this.entries.clear();
  }

  async createArchive(name: string, password: string, context: TaskContext) {
    this.file = {
      name,
      archive: await this.device.codec.createArchive(this.entries, password, context),
    };
  }

  saveArchive() {
    return this.device.dialogs.saveFile(this.getFile());
  }

  async pickArchive() {
    this.file = await this.device.dialogs.pickFile();
    return this.file?.name ?? null;
  }

  listEntries() {
    return this.device.codec.listEntries(this.getFile().archive);
  }

  async extractEntries(names: string[], password: string) {
    for (const name of names) {
      await this.writeEntry(
        name,
        await this.device.codec.extractEntry(this.getFile().archive, name, password),
      );
    }
  }

  async getFreeBytes() {
    return this.device.freeBytes;
  }

  async deleteFiles() {
    this.entries.clear();
    this.file = null;
  }

  private getFile() {
    if (this.file === null) {
      throw new Error('The workspace has no archive');
    }
    return this.file;
  }
}
