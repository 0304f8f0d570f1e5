import { parseArgs } from 'node:util';
import { createIntegerInputSchema } from '../../src/domain/fieldSchemas';
import {
  DEFAULT_SETTINGS,
  maxHrFieldSchema,
  thresholdFieldsSchema,
  type Settings,
} from '../../src/domain/settings';
import type { Thresholds } from '../../src/domain/zones';

export interface ReplayOptions {
  settings: Settings;
  /** Undefined when each strap keeps its connection. */
  rotationIntervalSeconds?: number;
  printsAlerts: boolean;
}

const USAGE =
  'npm run -s replay -- [--max-hr N] [--thresholds A,B,C,D] [--rotation-interval SECONDS] [--alerts] TRACE.csv...';

export function parseOptions(args: string[]): ReplayOptions & { paths: string[] } {
  const { values, positionals: paths } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'max-hr': { type: 'string', default: String(DEFAULT_SETTINGS.defaultMaxHr) },
      thresholds: { type: 'string', default: DEFAULT_SETTINGS.thresholds.join(',') },
      'rotation-interval': { type: 'string' },
      alerts: { type: 'boolean', default: false },
    },
  });
  const defaultMaxHr = parseMaxHr(values['max-hr']);
  const thresholds = parseThresholds(values.thresholds);
  const intervalText = values['rotation-interval'];
  const rotationIntervalSeconds =
    intervalText === undefined ? undefined : parseInterval(intervalText);
  if (paths.length === 0) {
    throw new Error(`no trace file was given. Usage: ${USAGE}`);
  }
  return {
    paths,
    settings: { ...DEFAULT_SETTINGS, defaultMaxHr, thresholds },
    rotationIntervalSeconds,
    printsAlerts: values.alerts,
  };
}

function parseInterval(text: string): number {
  const seconds = Number(text);
  if (!Number.isFinite(seconds) || seconds <= 0) {
    throw new Error(`--rotation-interval "${text}": expected a positive number of seconds`);
  }
  return seconds;
}

function parseMaxHr(text: string): number {
  const result = createIntegerInputSchema(maxHrFieldSchema).safeParse(text);
  if (!result.success) {
    throw new Error(`--max-hr "${text}": ${result.error.issues[0]?.message}`);
  }
  return result.data;
}

function parseThresholds(text: string): Thresholds {
  const result = thresholdFieldsSchema.safeParse(text.split(',').map(Number));
  if (!result.success) {
    throw new Error(`--thresholds "${text}": expected four increasing integers from 1 to 99`);
  }
  return result.data;
}
