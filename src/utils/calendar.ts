// Every result is in ms since the epoch, and days begin in the device's time zone.

export const DAYS_PER_WEEK = 7;

/** The start of the day that is `dayOffset` days after `date`. */
export function getDayStart(date: string | number, dayOffset = 0): number {
  const value = new Date(date);
  return new Date(value.getFullYear(), value.getMonth(), value.getDate() + dayOffset).getTime();
}

/** The start of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date: string | number, monthOffset = 0): number {
  const value = new Date(date);
  return new Date(value.getFullYear(), value.getMonth() + monthOffset).getTime();
}

/** Six weeks from Monday that cover the month of `date`. A day of another month is null. */
export function listMonthWeeks(date: number): (number | null)[][] {
  const monthStart = getMonthStart(date);
  const daysSinceMonday = (new Date(monthStart).getDay() + 6) % DAYS_PER_WEEK;
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = getDayStart(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday);
      return getMonthStart(day) === monthStart ? day : null;
    }),
  );
}
