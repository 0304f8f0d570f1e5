// An in-memory react-native-fs. Where the platforms differ, it has the stricter behaviour.

export const CachesDirectoryPath = '/cache';
export const TemporaryDirectoryPath = '/tmp';

/** File contents by absolute path. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function listFiles(directory: string): string[] {
  return [...files.keys()].filter(path => getParentDirectory(path) === directory);
}

export async function exists(path: string): Promise<boolean> {
  return files.has(path) || directories.has(path);
}

export async function mkdir(path: string): Promise<void> {
  directories.add(path);
}

export async function readDir(directory: string): Promise<{ name: string; path: string }[]> {
  return listFiles(directory).map(path => ({ name: path.slice(directory.length + 1), path }));
}

/** Android parses `path` as a URI, which drops a query or fragment. */
export async function writeFile(path: string, contents: string): Promise<void> {
  files.set(path.replace(/[?#].*/, ''), contents);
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
  listFiles(path).forEach(childPath => files.delete(childPath));
}
