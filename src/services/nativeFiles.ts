import * as fs from 'react-native-fs';

/** `fs.unlink` is recursive, and rejects for a missing path. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export function getFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getFilePath(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}
