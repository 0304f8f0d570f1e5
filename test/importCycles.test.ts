import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { preProcessFile } from 'typescript';

// ESLint's import/no-cycle ignores imports of types, which this test includes.

const SUFFIXES = ['.ts', '.tsx', '/index.ts', '/index.tsx'];

function readImportGraph(directories: string[]) {
  const paths = directories
    .flatMap(directory =>
      readdirSync(directory, { encoding: 'utf8', recursive: true }).map(path =>
        join(directory, path),
      ),
    )
    .filter(path => /\.tsx?$/.test(path));
  const listImports = (path: string) =>
    preProcessFile(readFileSync(path, 'utf8'))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .flatMap(({ fileName }) => SUFFIXES.map(suffix => join(dirname(path), fileName + suffix)));
  return new Map(paths.map(path => [path, listImports(path)]));
}

function listCycles(graph: Map<string, string[]>) {
  const cycles: string[][] = [];
  const visitedPaths = new Set<string>();

  function visitModule(path: string, ancestors: string[]) {
    if (ancestors.includes(path)) {
      cycles.push(ancestors.slice(ancestors.indexOf(path)));
    } else if (!visitedPaths.has(path)) {
      visitedPaths.add(path);
      graph.get(path)?.forEach(importedPath => visitModule(importedPath, [...ancestors, path]));
    }
  }

  graph.forEach((_, path) => visitModule(path, []));
  return cycles;
}

test('no module is in an import cycle', () => {
  expect(listCycles(readImportGraph(['src', 'dev', 'bench']))).toEqual([]);
});
