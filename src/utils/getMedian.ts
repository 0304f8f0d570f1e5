/** The upper of the two middle values for an even count, and undefined for no values. */
export function getMedian(values: readonly number[]): number | undefined {
  return values.slice().sort((left, right) => left - right)[Math.floor(values.length / 2)];
}
