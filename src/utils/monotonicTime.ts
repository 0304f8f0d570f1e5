// React Native has this global, but its type declarations omit it.
declare const performance: { now(): number };

/** Whole ms from an arbitrary origin. A change of the device's clock does not affect it. */
export function getMonotonicMs(): number {
  return Math.round(performance.now());
}
