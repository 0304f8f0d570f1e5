import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** "1 student", "3 students". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "07:42", or "1:07:42" from one hour. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padNumber(Math.floor(totalSeconds / 60) % 60);
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 s", "38 min", "2 h" or "22 h 37 min", rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${Math.floor(durationMs / SECOND_MS)} s`;
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Minutes with one decimal, rounded half up: 100 seconds is "1.7". */
export function formatMinutes(seconds: number, decimalSeparator = '.'): string {
  const tenths = Math.round(seconds / 6);
  return `${Math.floor(tenths / 10)}${decimalSeparator}${tenths % 10}`;
}

/** A whole percentage, or a dash for null. Rounds down, so that 49.6% never reads as 50%. */
export function formatPercent(share: number | null): string {
  // Rounding to millionths first removes floating-point error: 0.58 * 100 is below 58.
  return share === null ? '–' : `${Math.floor(Math.round(share * 1e6) / 1e4)}%`;
}

/** "2027-01-08", in the device's time zone. */
export function formatIsoDate(date: string | number): string {
  const value = new Date(date);
  return [value.getFullYear(), value.getMonth() + 1, value.getDate()].map(padNumber).join('-');
}

/** "10:05", in the device's time zone. */
export function formatIsoTime(date: string | number): string {
  const value = new Date(date);
  return [value.getHours(), value.getMinutes()].map(padNumber).join(':');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
