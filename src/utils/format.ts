/** "1 student", "3 students". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "07:42", or "1:07:42" from one hour. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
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
