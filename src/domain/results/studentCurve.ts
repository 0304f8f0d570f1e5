import {
  getCreditedRanges,
  type Sample,
  type StrapReading,
  type TimeRange,
} from '../session/sample';
import type { Session } from '../session/session';
import { getThresholdBpms, getZoneValue, mapZones, type ZoneValues } from '../zones';

interface BpmBand {
  minBpm: number;
  maxBpm: number;
}

/** An observation or a pulse check, with the time that it earned. */
export interface Hold extends TimeRange {
  /** The counted bpm, or the middle of the zone's band when the sample has none. */
  bpm: number;
}

export interface StudentCurve extends BpmBand {
  bands: ZoneValues<BpmBand>;
  /** Strap readings. A lost signal, or a sample of another source, starts a new line. */
  lines: StrapReading[][];
  observations: Hold[];
  pulseChecks: Hold[];
}

/** Zone 1 has no lower limit. Its band is at least this high. */
const FIRST_BAND_HEIGHT_BPM = 30;

export function getStudentCurve(
  samples: Sample[],
  maxHr: number,
  { thresholds, elapsedMs }: Pick<Session, 'thresholds' | 'elapsedMs'>,
): StudentCurve {
  const limitsBpm = getThresholdBpms(maxHr, thresholds);
  // A set keeps the argument lists below short, also for a session that ran overnight.
  const bpmValues = new Set(samples.flatMap(sample => sample.bpm ?? []));
  const minBpm = Math.min(Math.min(...limitsBpm) - FIRST_BAND_HEIGHT_BPM, ...bpmValues);
  const maxBpm = Math.max(maxHr, ...bpmValues);
  const bands = mapZones(zone => ({
    minBpm: limitsBpm[zone - 2] ?? minBpm,
    maxBpm: limitsBpm[zone - 1] ?? maxBpm,
  }));
  const ranges = getCreditedRanges(samples, elapsedMs);

  function getHolds(source: Sample['source']): Hold[] {
    return ranges
      .filter(range => range.source === source)
      .map(({ startMs, endMs, zone, bpm }) => {
        const band = getZoneValue(bands, zone);
        return { startMs, endMs, bpm: bpm ?? (band.minBpm + band.maxBpm) / 2 };
      });
  }

  return {
    minBpm,
    maxBpm,
    bands,
    lines: getLines(ranges),
    observations: getHolds('observed'),
    pulseChecks: getHolds('pulseCheck'),
  };
}

function getLines(ranges: (Sample & TimeRange)[]): StrapReading[][] {
  const lines: StrapReading[][] = [];
  let line: StrapReading[] = [];
  let lineEndMs: number | undefined;
  for (const { source, t, bpm, endMs } of ranges) {
    if (source === 'strap' && bpm !== undefined) {
      if (t !== lineEndMs) {
        line = [];
        lines.push(line);
      }
      line.push({ t, bpm });
      lineEndMs = endMs;
    }
  }
  return lines;
}
