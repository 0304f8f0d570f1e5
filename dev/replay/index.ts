import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseOptions } from './parseOptions';
import { parseTrace } from './parseTrace';
import { replayTraces } from './replayTraces';

// npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

function readTraceFile(path: string): string {
  try {
    return readFileSync(resolve(workingDirectory, path), 'utf8');
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

try {
  const { paths, ...options } = parseOptions(process.argv.slice(2));
  const traces = paths.map(path => parseTrace(path, readTraceFile(path)));
  process.stdout.write(replayTraces(traces, options));
} catch (error) {
  console.error(`replay: ${(error as Error).message}`);
  process.exitCode = 1;
}
