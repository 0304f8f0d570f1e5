import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseOptions } from '../../dev/replay/parseOptions';
import { parseTrace } from '../../dev/replay/parseTrace';
import { replayTraces } from '../../dev/replay/replayTraces';

const HEADER = 'elapsed_seconds,bpm\n';

function runReplay(rowsByPath: Record<string, string>, args: string[]) {
  const { paths, ...options } = parseOptions([...args, ...Object.keys(rowsByPath)]);
  const traces = paths.map(path => parseTrace(path, HEADER + rowsByPath[path]));
  return replayTraces(traces, options);
}

/** Returns the student lines of the CSV. */
function replayRows(rowsByPath: Record<string, string>, args: string[] = []) {
  return runReplay(rowsByPath, args).split('\r\n').slice(1, -1);
}

/** One row every `periodSeconds`, from 0 to `endSeconds`. */
function createRows(
  endSeconds: number,
  periodSeconds: number,
  getBpm: (seconds: number) => number,
) {
  return Array.from({ length: endSeconds / periodSeconds + 1 }, (_, index) => index * periodSeconds)
    .map(seconds => `${seconds},${getBpm(seconds)}`)
    .join('\n');
}

describe('--rotation-interval', () => {
  test('a reading is credited for two intervals', () => {
    expect(replayRows({ 'ana.csv': '0,150\n600,0' }, ['--rotation-interval', '45'])).toEqual([
      'ana,0.0,0.0,0.0,1.5,0.0,1.5,strap',
    ]);
  });

  test('readings between two turns are not received', () => {
    const rows = createRows(60, 1, seconds => (seconds % 60 === 0 ? 150 : 90));

    expect(replayRows({ 'ana.csv': rows }, ['--rotation-interval', '60'])).toEqual([
      'ana,0.0,0.0,0.0,1.0,0.0,1.0,strap',
    ]);
  });
});

describe('--alerts', () => {
  test('prints one line per alert, in order of time', () => {
    const traces = { 'ana.csv': createRows(200, 1, () => 190), 'leo.csv': '0,150' };

    expect(runReplay(traces, ['--alerts'])).toBe('leo,signalLost,31\nana,sustainedMax,120\n');
  });

  test('zone 5 alerts when a strap is read once a minute', () => {
    const traces = { 'ana.csv': createRows(180, 60, () => 190) };

    expect(runReplay(traces, ['--alerts', '--rotation-interval', '60'])).toBe(
      'ana,sustainedMax,120\n',
    );
  });

  test('a rotating strap is reported lost 30 s after its two intervals', () => {
    expect(
      runReplay({ 'ana.csv': '0,150\n600,0' }, ['--alerts', '--rotation-interval', '45']),
    ).toBe('ana,signalLost,121\n');
  });
});

describe('zone time', () => {
  test('the lesson ends 1 s after the last row', () => {
    expect(replayRows({ 'ana.csv': '0,150\n2,150' })).toEqual([
      'ana,0.0,0.0,0.0,0.1,0.0,0.1,strap',
    ]);
  });

  test('an all-zero trace earns no time', () => {
    expect(replayRows({ 'ana.csv': '0,0\n60,0' })).toEqual(['ana,,,,,,,no data']);
  });

  test.each([
    ['missing rows', '0,150\n600,90'],
    ['zeros', '0,150\n1,0\n600,0'],
    ['blank cells', '0,150\n1,\n600,'],
  ])('a dropout of %s earns 30 s', (_, rows) => {
    expect(replayRows({ 'ana.csv': rows })).toEqual(['ana,0.0,0.0,0.0,0.5,0.0,0.5,strap']);
  });

  test.each([
    ['--max-hr', '170'],
    ['--thresholds', '40, 50, 60, 75'],
  ])('%s %s moves 150 bpm to zone 5', (option, value) => {
    expect(replayRows({ 'ana.csv': '0,150\n29,150' }, [option, value])).toEqual([
      'ana,0.0,0.0,0.0,0.0,0.5,0.5,strap',
    ]);
  });
});

test('two files with the same name are two students', () => {
  const lines = replayRows({ 'a/ana.csv': '0,150', 'b/ana.csv': '0,150' });

  expect(lines.map(line => line.split(',')[0])).toEqual(['ana', 'ana 2']);
});

test('a trace may have a BOM, CRLF, spaces and blank lines', () => {
  const { readings } = parseTrace('ana.csv', '\uFEFFElapsed_Seconds, BPM\r\n\r\n1.5, 150\r\n');

  expect(readings).toEqual([{ t: 1500, bpm: 150 }]);
});

test.each([
  ['ana.csv: the first row must be the header "elapsed_seconds,bpm"', '0,150'],
  ['ana.csv: no rows follow the header', HEADER],
  ['ana.csv:3: bpm "fast" is not a non-negative number', `${HEADER}\n0,fast`],
  ['ana.csv:2: elapsed_seconds "-1" is not a non-negative number', `${HEADER}-1,150`],
  ['ana.csv:2: expected 2 cells, found 3', `${HEADER}0,5,150`],
  ['ana.csv:3: elapsed_seconds 4 is before the previous row', `${HEADER}5,150\n4,150`],
])('rejects a trace with: %s', (expectedMessage, text) => {
  expect(() => parseTrace('ana.csv', text)).toThrow(expectedMessage);
});

test.each([
  [[], 'no trace file was given'],
  [['--max-hr', '20'], '--max-hr "20": Max HR must be a whole number from 140 to 230'],
  [['--thresholds', '50,60,70'], 'expected four increasing integers from 1 to 99'],
  [['--thresholds', '60,50,70,85'], 'expected four increasing integers from 1 to 99'],
  [['--rotation-interval', '0'], '--rotation-interval "0": expected a positive number of seconds'],
  [['--age', '12'], "Unknown option '--age'"],
])('rejects the arguments %j', (args, expectedMessage) => {
  expect(() => parseOptions(args)).toThrow(expectedMessage);
});

describe('npm run replay', () => {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'replay-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  function runCommand(fileName: string) {
    const args = ['run', '-s', 'replay', '--', join(directory, fileName)];
    return spawnSync('npm', args, { encoding: 'utf8' });
  }

  test('prints the CSV export', () => {
    writeFileSync(join(directory, 'ana.csv'), `${HEADER}0,150\n29,150\n`);

    expect(runCommand('ana.csv').stdout).toBe(
      '\uFEFFName,Rest (min),Easy (min),Steady (min),Push (min),Max (min),MVPA (min),Sources\r\n' +
        'ana,0.0,0.0,0.0,0.5,0.0,0.5,strap\r\n',
    );
  });

  test('fails with the name of a missing file', () => {
    expect(runCommand('missing.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('missing.csv: ENOENT'),
    });
  });
});
