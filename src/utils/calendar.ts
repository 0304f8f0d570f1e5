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
