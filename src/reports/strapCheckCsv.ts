import type { FailureReason } from '../domain/bluetooth/connection';
import type { StrapCheck, StrapResult } from '../domain/straps/strapCheck/strapCheck';
import { formatCsv, type CsvCell } from './csv';

interface LoggedError {
  loggedAt: string;
  operation: string;
  errorTypes: string[];
  key?: string;
  schemaPath?: string;
  stackFrame?: string;
}

interface DeviceDetails {
  /** The operating system and its version. */
  system: string;
  errors: LoggedError[];
}

const FAILURE_REASONS: FailureReason[] = ['connectFailed', 'dropped', 'noReading'];

/**
 * Four tables for a developer: the device, its straps, their connections and the error log. Straps
 * are numbered, so the file has no name, label, device identifier or heart rate.
 */
export function formatStrapCheckCsv(
  check: StrapCheck,
  { system, errors }: DeviceDetails,
  decimalSeparator: string,
): string {
  const rows: CsvCell[][] = [
    ['system', 'startedAt', 'elapsedSeconds', 'rotationIntervalSeconds'],
    [system, check.startedAt, check.elapsedSeconds, check.rotationIntervalSeconds],
    [],
    [
      'strap',
      'verdict',
      'intervalSeconds',
      'rssi',
      'isBatteryLow',
      'readingCount',
      ...FAILURE_REASONS.map(reason => `${reason}Count`),
    ],
    ...check.results.map(createStrapRow),
    [],
    ['strap', 'outcome', 'attemptCount', 'openCount', 'connectMs', 'discoveryMs', 'firstReadingMs'],
    ...check.results.flatMap(createConnectionRows),
    [],
    ['loggedAt', 'operation', 'errorTypes', 'key', 'schemaPath', 'stackFrame'],
    ...errors.map(createErrorRow),
  ];
  return formatCsv(rows, decimalSeparator);
}

function createStrapRow(result: StrapResult, strapIndex: number): CsvCell[] {
  const {
    verdict,
    intervalSeconds = null,
    rssi = null,
    isBatteryLow,
    readingCount,
    connections,
  } = result;
  const failureCounts = FAILURE_REASONS.map(
    reason => connections.filter(({ outcome }) => outcome === reason).length,
  );
  return [
    strapIndex + 1,
    verdict,
    intervalSeconds,
    rssi,
    String(isBatteryLow),
    readingCount,
    ...failureCounts,
  ];
}

function createConnectionRows({ connections }: StrapResult, strapIndex: number): CsvCell[][] {
  return connections.map(report => [
    strapIndex + 1,
    report.outcome,
    report.attemptCount,
    report.openCount,
    report.connectMs ?? null,
    report.discoveryMs ?? null,
    report.firstReadingMs ?? null,
  ]);
}

function createErrorRow(error: LoggedError): CsvCell[] {
  const {
    loggedAt,
    operation,
    errorTypes,
    key = null,
    schemaPath = null,
    stackFrame = null,
  } = error;
  return [loggedAt, operation, errorTypes.join(' '), key, schemaPath, stackFrame];
}
