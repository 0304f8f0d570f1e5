import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../..');

export function readProjectFile(path: string): string {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

/** Returns the names that match `pattern` in `directory` and its subdirectories. */
export function listFileNames(directory: string, pattern: RegExp): string[] {
  return readdirSync(join(PROJECT_ROOT, directory), { encoding: 'utf8', recursive: true })
    .map(path => basename(path))
    .filter(fileName => pattern.test(fileName));
}

/** Returns the names of the files in one build phase of the Xcode target. */
export function listXcodeBuildFiles(phase: 'Resources' | 'Sources'): string[] {
  const project = readProjectFile('ios/Rallybeat.xcodeproj/project.pbxproj');
  const entryPattern = new RegExp(String.raw`/\* (\S+) in ${phase} \*/,`, 'g');
  return [...project.matchAll(entryPattern)].map(([, fileName = '']) => fileName);
}
