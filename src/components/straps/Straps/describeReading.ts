import type { Strap } from '../../../domain/straps/strap';
import type { StrapStatus } from '../../../store/radioSelectors';
import { getDayStart } from '../../../utils/calendar';
import type { Formatters } from '../../../utils/formatters';

/** The heart rate of a strap in range, or when any other strap was last in range. */
export function describeReading(
  { lastSeenAt }: Strap,
  { isScanning, isNearby, bpm }: StrapStatus,
  { formatShortDate }: Formatters,
): string {
  if (!isScanning) {
    return 'Needs Bluetooth';
  }
  if (isNearby) {
    return bpm === undefined ? 'No reading' : `${bpm} bpm`;
  }
  const isBeforeToday =
    lastSeenAt !== undefined && Date.parse(lastSeenAt) < getDayStart(Date.now());
  return isBeforeToday ? `Last seen ${formatShortDate(lastSeenAt)}` : 'Out of range';
}
