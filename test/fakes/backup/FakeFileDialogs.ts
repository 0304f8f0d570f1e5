import type { ArchiveFile, FileDialogs } from './MemoryBackupFiles';

/** The user saves to `file`, and picks it. */
export class FakeFileDialogs<Archive> implements FileDialogs<Archive> {
  file: ArchiveFile<Archive> | null = null;
  outcome: 'success' | 'cancellation' | 'failure' = 'success';

  async saveFile(file: ArchiveFile<Archive>) {
    this.assertNoFailure();
    if (this.outcome === 'success') {
      this.file = file;
    }
    return this.outcome === 'success';
  }

  async pickFile() {
    this.assertNoFailure();
    return this.outcome === 'success' ? this.file : null;
  }

  private assertNoFailure() {
    if (this.outcome === 'failure') {
      throw new Error('FakeFileDialogs.outcome is "failure"');
    }
  }
}
