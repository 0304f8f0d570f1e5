import { DAYS_PER_WEEK, getDayStart, getMonthStart } from '../../utils/calendar';
import type { Formatters } from '../../utils/formatters';

/** Whole days in the device's time zone, both included. Each is its start in ms since the epoch. */
export interface Period {
  firstDay: number;
  lastDay: number;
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

/** The last millisecond of `period`. */
export function getPeriodEndMs(period: Period): number {
  return getDayStart(period.lastDay, 1) - 1;
}

export function isInPeriod(isoDate: string, period: Period): boolean {
  const timeMs = Date.parse(isoDate);
  return timeMs >= period.firstDay && timeMs <= getPeriodEndMs(period);
}

/** "17 Oct 2026 – 8 Jan 2027", or one date for a single day. */
export function formatPeriod({ firstDay, lastDay }: Period, { formatDate }: Formatters): string {
  return firstDay === lastDay
    ? formatDate(firstDay)
    : `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
