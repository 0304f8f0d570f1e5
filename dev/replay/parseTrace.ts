import { parse as parsePath } from 'node:path';
import Papa from 'papaparse';
import type { StrapReading } from '../../src/domain/session/sample';
import { SECOND_MS } from '../../src/utils/time';

/** One student's recording. `readings` is in order of time, and includes invalid readings. */
export interface Trace {
  name: string;
  readings: StrapReading[];
}

interface Row {
  /** "path:lineNumber" */
  location: string;
  cells: string[];
}

const HEADER = 'elapsed_seconds,bpm';

/** `path` names the student, and locates the row in an error message. */
export function parseTrace(path: string, text: string): Trace {
  const [header, ...rows] = parseRows(path, text);
  if (header?.cells.join(',').toLowerCase() !== HEADER) {
    throw new Error(`${path}: the first row must be the header "${HEADER}"`);
  }
  if (rows.length === 0) {
    throw new Error(`${path}: no rows follow the header`);
  }

  const readings: StrapReading[] = [];
  for (const row of rows) {
    const reading = parseReading(row);
    if (reading.t < (readings.at(-1)?.t ?? 0)) {
      throw new Error(
        `${row.location}: elapsed_seconds ${row.cells[0]} is before the previous row`,
      );
    }
    readings.push(reading);
  }
  return { name: parsePath(path).name, readings };
}

function parseRows(path: string, text: string): Row[] {
  return Papa.parse<string[]>(text, { delimiter: ',' })
    .data.map((cells, index) => ({
      location: `${path}:${index + 1}`,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(cell => cell !== ''));
}

function parseReading({ location, cells }: Row): StrapReading {
  const [secondsText = '', bpmText = ''] = cells;
  if (cells.length !== 2) {
    throw new Error(`${location}: expected 2 cells, found ${cells.length}`);
  }
  return {
    t: Math.round(parseNumber(secondsText, `${location}: elapsed_seconds`) * SECOND_MS),
    // Recorders write a dropout as a blank cell or as 0. Neither earns time.
    bpm: bpmText === '' ? 0 : parseNumber(bpmText, `${location}: bpm`),
  };
}

function parseNumber(text: string, label: string): number {
  if (!/^\d+(\.\d+)?$/.test(text)) {
    throw new Error(`${label} "${text}" is not a non-negative number`);
  }
  return Number(text);
}
