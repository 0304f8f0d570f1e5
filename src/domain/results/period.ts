import { DAYS_PER_WEEK, getDayStart, getMonthStart } from '../../utils/calendar';
import type { Formatters } from '../../utils/formatters';
import { HOUR_MS } from '../../utils/time';

/** Whole days in the device's time zone, both included. Each is its start in ms since the epoch. */
export interface Period {
  firstDay: number;
  lastDay: number;
}

/** A period as the teacher chose it. */
export interface SelectedPeriod extends Period {
  /** A `PeriodPreset`, the id of a term, or `custom`. */
  id: string;
  /** Only a term has a name. */
  name?: string;
}

export type PeriodPreset = 'last12Weeks' | 'thisMonth' | 'lastMonth' | 'last12Months';

const DAYS_PER_YEAR = 365;

/** The period between two dates, which may be in either order. */
export function createPeriod(date: string | number, otherDate: string | number): Period {
  const days = [getDayStart(date), getDayStart(otherDate)];
  return { firstDay: Math.min(...days), lastDay: Math.max(...days) };
}

export function getPresetPeriod(preset: PeriodPreset, nowMs: number): Period {
  switch (preset) {
    case 'last12Weeks':
      return createPeriod(getDayStart(nowMs, 1 - 12 * DAYS_PER_WEEK), nowMs);
    case 'thisMonth':
      return createPeriod(getMonthStart(nowMs), nowMs);
    case 'lastMonth':
      return createPeriod(getMonthStart(nowMs, -1), getDayStart(getMonthStart(nowMs), -1));
    case 'last12Months':
      return createPeriod(getDayStart(nowMs, 1 - DAYS_PER_YEAR), nowMs);
  }
}

/** As many days as `period` has, up to the day before it. */
export function getPreviousPeriod({ firstDay, lastDay }: Period): Period {
  // Rounded, because a change to or from summer time makes one day shorter or longer.
  const dayCount = Math.round((lastDay - firstDay) / (24 * HOUR_MS)) + 1;
  return createPeriod(getDayStart(firstDay, -dayCount), getDayStart(firstDay, -1));
}

/** The last millisecond of `period`. */
export function getPeriodEndMs(period: Period): number {
  return getDayStart(period.lastDay, 1) - 1;
}

export function filterByPeriod<Item extends { startedAt: string }>(
  items: Item[],
  period: Period,
): Item[] {
  const endMs = getPeriodEndMs(period);
  return items.filter(({ startedAt }) => {
    const startMs = Date.parse(startedAt);
    return startMs >= period.firstDay && startMs <= endMs;
  });
}

/** "17 Oct 2026 – 8 Jan 2027", or one date for a single day. A term's name comes first. */
export function formatPeriod(
  { firstDay, lastDay, name }: Omit<SelectedPeriod, 'id'>,
  { formatDate }: Formatters,
): string {
  const dates = [...new Set([firstDay, lastDay])].map(formatDate).join(' – ');
  return name === undefined ? dates : `${name}, ${dates}`;
}
