import {
  getTypicalIntervalSeconds,
  hasWeakSignal,
  type StrapCheck,
  type StrapResult,
  type StrapVerdict,
} from '../../../domain/straps/strapCheck/strapCheck';
import type { Stat } from '../../../types/Stat';
import { formatCount } from '../../../utils/format';

const VERDICT_LABELS: Record<StrapVerdict, string> = {
  working: 'Working',
  noPulse: 'No pulse',
  notConnecting: "Won't connect",
  notChecked: 'Not checked',
  notFound: 'Not found',
};

const VERDICT_REMEDIES: Record<StrapVerdict, string | undefined> = {
  working: undefined,
  noPulse: 'Wet the contacts and tighten the strap.',
  notConnecting: 'Unclip the sensor, then clip it on again.',
  notChecked: "It had no turn in this minute, or isn't in the running lesson.",
  notFound: 'Not worn, out of range or connected to another device.',
};

/** Until the check is finished, a strap without a reading may only be waiting for its turn. */
export function describeVerdict(
  { verdict, intervalSeconds }: StrapResult,
  isFinished: boolean,
): string {
  if (intervalSeconds !== undefined) {
    return formatUpdateInterval(intervalSeconds);
  }
  return isFinished ? VERDICT_LABELS[verdict] : 'Checking…';
}

/** Empty when there is nothing to do. */
export function describeRemedies(result: StrapResult): string {
  const remedies = [
    VERDICT_REMEDIES[result.verdict],
    result.isBatteryLow && 'Replace or charge the battery.',
    hasWeakSignal(result) && 'Move the tablet closer.',
  ];
  return remedies.filter(Boolean).join(' ');
}

export function listCheckStats({ results }: StrapCheck): Stat[] {
  const countVerdicts = (verdict: StrapVerdict): number =>
    results.filter(result => result.verdict === verdict).length;
  const intervalSeconds = getTypicalIntervalSeconds(results);
  return [
    {
      value: intervalSeconds === undefined ? 'No updates' : formatUpdateInterval(intervalSeconds),
      caption: `${countVerdicts('working')} of ${formatCount(results.length, 'strap')} updating`,
    },
    {
      value: String(countVerdicts('noPulse') + countVerdicts('notConnecting')),
      caption: 'without a pulse',
    },
    { value: String(results.filter(hasWeakSignal).length), caption: 'with a weak signal' },
    {
      value: String(results.filter(result => result.isBatteryLow).length),
      caption: 'low on battery',
    },
  ];
}

function formatUpdateInterval(seconds: number): string {
  return `Every ${seconds}\u00A0s`;
}
