export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The upper of the two middle values for an even count, and undefined for no values. */
export function getMedian(values: readonly number[]): number | undefined {
  return values.slice().sort((left, right) => left - right)[Math.floor(values.length / 2)];
}
