// @react-native-documents/picker 12, on `fakeFileSystem`.
import { randomUUID } from 'node:crypto';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { KeepLocalCopyOptions, SaveDocumentsOptions } from '@react-native-documents/picker';
import { CachesDirectoryPath, mkdir, readBytes, unlink, writeBytes } from './fakeFileSystem';

interface Drive {
  file?: { name: string; bytes: Uint8Array };
  outcome: 'success' | 'cancellation' | 'failure';
}

/** Where the user saves, and picks. */
export const drive: Drive = { outcome: 'success' };

const DOCUMENT_URI = 'content://drive/document/1';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export function isErrorWithCode(error: object) {
  return 'code' in error;
}

function rejectIfCancelled() {
  if (drive.outcome === 'cancellation') {
    throw Object.assign(new Error('The user cancelled'), { code: errorCodes.OPERATION_CANCELED });
  }
}

export async function pick() {
  rejectIfCancelled();
  return [{ uri: DOCUMENT_URI, name: drive.file!.name }];
}

/** Resolves after a failure too, and leaves the partial copy. */
export async function keepLocalCopy({ files: [{ fileName }] }: KeepLocalCopyOptions) {
  const directory = `${CachesDirectoryPath}/${randomUUID()}`;
  await mkdir(directory);
  await writeBytes(`${directory}/${fileName}`, drive.file!.bytes);
  return drive.outcome === 'failure'
    ? [{ status: 'error', copyError: 'ENOSPC' }]
    : [{ status: 'success', localUri: pathToFileURL(`${directory}/${fileName}`).href }];
}

/** iOS needs a percent-encoded URI, and moves the file by default. Android resolves after a failure. */
export async function saveDocuments({
  sourceUris: [uri = ''],
  fileName,
  copy,
}: SaveDocumentsOptions) {
  if (uri.includes(' ')) {
    throw new Error(`uri "${uri}" is not percent-encoded`);
  }
  rejectIfCancelled();
  if (drive.outcome === 'failure') {
    return [{ uri: DOCUMENT_URI, error: 'No data was copied to the destination file' }];
  }
  drive.file = { name: fileName ?? 'Untitled', bytes: readBytes(fileURLToPath(uri)) };
  if (!copy) {
    await unlink(fileURLToPath(uri));
  }
  return [{ uri: DOCUMENT_URI, error: null }];
}
