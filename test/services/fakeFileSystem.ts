// An in-memory react-native-fs. Where the platforms differ, it has the stricter behaviour.
import { createHash } from 'node:crypto';

export const CachesDirectoryPath = '/cache';
export const TemporaryDirectoryPath = '/tmp';

/** File contents by absolute path. A binary file has one character per byte. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
  directories.add(CachesDirectoryPath).add(TemporaryDirectoryPath);
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function readBytes(path: string): Buffer {
  const contents = files.get(path);
  if (contents === undefined) {
    throw new Error(`ENOENT: file "${path}" does not exist`);
  }
  return Buffer.from(contents, 'latin1');
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, Buffer.from(bytes).toString('latin1'));
}

export async function exists(path: string): Promise<boolean> {
  return files.has(path) || directories.has(path);
}

export async function mkdir(path: string): Promise<void> {
  for (let directory = path; directory !== ''; directory = getParentDirectory(directory)) {
    directories.add(directory);
  }
}

export async function readDir(directory: string): Promise<{ name: string; path: string }[]> {
  return [...files.keys(), ...directories]
    .filter(path => getParentDirectory(path) === directory)
    .map(path => ({ name: path.slice(directory.length + 1), path }));
}

/** Android parses `path` as a URI, which drops a query or fragment. */
export async function writeFile(path: string, contents: string, encoding = 'utf8'): Promise<void> {
  if (!directories.has(getParentDirectory(path))) {
    throw new Error(`ENOENT: the directory of "${path}" does not exist`);
  }
  files.set(path.replace(/[?#].*/, ''), encoding === 'base64' ? atob(contents) : contents);
}

export async function readFile(path: string, encoding: BufferEncoding): Promise<string> {
  return readBytes(path).toString(encoding);
}

export async function hash(path: string, algorithm: string): Promise<string> {
  return createHash(algorithm).update(readBytes(path)).digest('hex');
}

export async function getFSInfo(): Promise<{ totalSpace: number; freeSpace: number }> {
  return { totalSpace: 64e9, freeSpace: 8e9 };
}

export async function moveFile(source: string, destination: string): Promise<void> {
  const contents = files.get(source);
  if (contents === undefined || !directories.has(getParentDirectory(destination))) {
    throw new Error(`ENOENT: cannot move "${source}" to "${destination}"`);
  }
  if (files.has(destination)) {
    throw new Error(`EEXIST: destination "${destination}" exists`);
  }
  files.delete(source);
  files.set(destination, contents);
}

export async function unlink(path: string): Promise<void> {
  if (!files.delete(path) && !directories.delete(path)) {
    throw new Error(`ENOENT: path "${path}" does not exist`);
  }
  for (const childPath of [...files.keys(), ...directories]) {
    if (childPath.startsWith(`${path}/`)) {
      files.delete(childPath);
      directories.delete(childPath);
    }
  }
}
