import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import * as fs from 'react-native-fs';
import {
  listContents,
  subscribe,
  unzipWithPassword,
  zipWithPassword,
} from 'react-native-zip-archive';
import type { ArchiveEntry } from '../../domain/backup/archiveFormat';
import type { TaskContext } from '../../types/TaskContext';
import { createId } from '../../utils/createId';
import { deleteIfExists, getFilePath, getFileUrl } from '../nativeFiles';
import type { BackupFiles, BackupWorkspace } from './BackupFiles';

// Hermes implements these two, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(text: string): string;

/** Both platforms exclude the cache directory from device backups. */
const WORKSPACES_DIRECTORY = `${fs.CachesDirectoryPath}/backups`;
/** `keepLocalCopy` puts the file in a new, randomly named child of the cache directory. */
const PICKED_FILE_NAME = 'rallybeat-picked.zip';

export function createNativeBackupFiles(): BackupFiles {
  return {
    createWorkspace: () => new NativeWorkspace(),
    async deleteWorkspaces() {
      await deleteIfExists(WORKSPACES_DIRECTORY);
      await deletePickedFiles();
    },
  };
}

class NativeWorkspace implements BackupWorkspace {
  private readonly directory = `${WORKSPACES_DIRECTORY}/${createId()}`;
  private readonly entryDirectory = `${this.directory}/entries`;
  private archivePath = '';

  // react-native-fs converts "utf8" in JavaScript, one character at a time. `btoa` and `atob` are native.
  async writeEntry(name: string, text: string): Promise<void> {
    await fs.mkdir(this.entryDirectory);
    await fs.writeFile(`${this.entryDirectory}/${name}`, btoa(text), 'base64');
  }

  async readEntry(name: string): Promise<string> {
    return atob(await fs.readFile(`${this.entryDirectory}/${name}`, 'base64'));
  }

  hashEntry(name: string): Promise<string> {
    return fs.hash(`${this.entryDirectory}/${name}`, 'sha256');
  }

  deleteEntries(): Promise<void> {
    return deleteIfExists(this.entryDirectory);
  }

  async createArchive(
    fileName: string,
    password: string,
    { signal, onProgress }: TaskContext,
  ): Promise<void> {
    this.archivePath = `${this.directory}/${fileName}`;
    const subscription = subscribe(event => onProgress(event.progress));
    try {
      // On iOS, only a source that is an array can be cancelled between two entries.
      await zipWithPassword([this.entryDirectory], this.archivePath, password, {
        encryptionMethod: 'AES-256',
        signal,
      });
    } finally {
      subscription.remove();
    }
  }

  async saveArchive(): Promise<boolean> {
    const results = await saveDocuments({
      sourceUris: [getFileUrl(this.archivePath)],
      fileName: this.archivePath.split('/').pop(),
      mimeType: 'application/zip',
      copy: true,
    }).catch(ignoreCancellation);
    // Android resolves with an `error` when it could not write the file.
    if (results?.[0].error) {
      throw new Error(`saveDocuments failed: ${results[0].error}`);
    }
    return results !== null;
  }

  async pickArchive(): Promise<string | null> {
    // No type filter: cloud drives report several media types for a ZIP file.
    const files = await pick().catch(ignoreCancellation);
    if (files === null) {
      return null;
    }
    await deletePickedFiles();
    const [{ uri, name }] = files;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: PICKED_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    this.archivePath = getFilePath(copy.localUri);
    return name ?? '';
  }

  async listEntries(): Promise<ArchiveEntry[]> {
    const entries = await listContents(this.archivePath);
    return entries.map(({ path, size, isEncrypted }) => ({
      name: path,
      expandedBytes: size,
      isEncrypted,
    }));
  }

  async extractEntries(names: string[], password: string): Promise<void> {
    await unzipWithPassword(this.archivePath, this.entryDirectory, password, names);
  }

  async getFreeBytes(): Promise<number> {
    return (await fs.getFSInfo()).freeSpace;
  }

  async deleteFiles(): Promise<void> {
    await deleteIfExists(this.directory);
    await deletePickedFiles();
  }
}

async function deletePickedFiles(): Promise<void> {
  for (const { path } of await fs.readDir(fs.CachesDirectoryPath)) {
    if (await fs.exists(`${path}/${PICKED_FILE_NAME}`)) {
      await fs.unlink(path);
    }
  }
}

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
