import type { FileDialogs } from '../test/fakes/backup/MemoryBackupFiles';
import type { ZipBytes } from '../test/fakes/backup/zipCodec';
import { usePreviewStore } from './previewStore';

/** Saves by downloading, and picks with a file input. */
export const browserFileDialogs: FileDialogs<ZipBytes> = {
  async saveFile({ name, archive }) {
    if (usePreviewStore.getState().failsExports) {
      throw new Error('PreviewState.failsExports is true');
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([archive], { type: 'application/zip' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },

  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? { name: file.name, archive: new Uint8Array(await file.arrayBuffer()) } : null;
  },
};
