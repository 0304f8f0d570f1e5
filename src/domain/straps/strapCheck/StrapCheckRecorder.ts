import { getMedian, getSum } from '../../../utils/math';
import { SECOND_MS } from '../../../utils/time';
import type { ConnectionReport } from '../../bluetooth/connection';
import { getFreshness, getRotationTimeouts } from '../../session/freshness';
import type { Strap } from '../strap';
import type { StrapResult, StrapVerdict } from './strapCheck';

/** Readings that are closer together than this belong to one turn. */
const MIN_TURN_GAP_MS = 2_500;

interface StrapRecord {
  rssis: number[];
  readingTimesMs: number[];
  connections: ConnectionReport[];
}

export interface StrapContext {
  nowMs: number;
  isBatteryLow: boolean;
  /** The time between the strap's turns, or null if it takes none. */
  rotationSeconds: number | null;
  /** False for a strap outside the running session, which the radio does not connect. */
  isMonitored: boolean;
}

/** Accumulates the radio events of one strap check. It holds no heart rate. */
export class StrapCheckRecorder {
  private readonly records = new Map<string, StrapRecord>();

  recordDetection(strapId: string, rssi: number | null): void {
    const { rssis } = this.getRecord(strapId);
    if (rssi !== null) {
      rssis.push(rssi);
    }
  }

  recordReading(strapId: string, nowMs: number): void {
    this.getRecord(strapId).readingTimesMs.push(nowMs);
  }

  recordConnection(strapId: string, report: ConnectionReport): void {
    this.getRecord(strapId).connections.push(report);
  }

  getResult(strap: Strap, context: StrapContext): StrapResult {
    const record = this.records.get(strap.id);
    if (record === undefined) {
      return { strap, verdict: 'notFound', isBatteryLow: false, readingCount: 0, connections: [] };
    }
    const verdict = getVerdict(record, context);
    return {
      strap,
      verdict,
      intervalSeconds: verdict === 'working' ? getIntervalSeconds(record, context) : undefined,
      rssi: getMedian(record.rssis),
      isBatteryLow: context.isBatteryLow,
      readingCount: record.readingTimesMs.length,
      connections: [...record.connections],
    };
  }

  private getRecord(strapId: string): StrapRecord {
    const record = this.records.get(strapId) ?? { rssis: [], readingTimesMs: [], connections: [] };
    this.records.set(strapId, record);
    return record;
  }
}

function getVerdict(
  { readingTimesMs, connections }: StrapRecord,
  { nowMs, rotationSeconds, isMonitored }: StrapContext,
): StrapVerdict {
  const ageMs = nowMs - Math.max(...readingTimesMs);
  const timeouts = rotationSeconds === null ? undefined : getRotationTimeouts(rotationSeconds);
  if (getFreshness(ageMs, timeouts) !== 'lost') {
    return 'working';
  }
  if (connections.length === 0) {
    return isMonitored && rotationSeconds === null ? 'noPulse' : 'notChecked';
  }
  const hasConnected = connections.some(
    ({ outcome }) => outcome === 'streaming' || outcome === 'noReading',
  );
  return hasConnected ? 'noPulse' : 'notConnecting';
}

/** A rotating strap with a single turn takes the interval that the radio has estimated. */
function getIntervalSeconds(
  { readingTimesMs }: StrapRecord,
  { rotationSeconds }: StrapContext,
): number | undefined {
  const gapsMs = readingTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (readingTimesMs[index] ?? timeMs))
    .filter(gapMs => rotationSeconds === null || gapMs >= MIN_TURN_GAP_MS);
  if (gapsMs.length === 0) {
    return rotationSeconds ?? undefined;
  }
  return Math.max(Math.round(getSum(gapsMs) / gapsMs.length / SECOND_MS), 1);
}
