export function getSimulatedStrap(strapIndex: number): { id: string; name: string } {
  return { id: `simulated-${strapIndex}`, name: `HRM ${40213 + strapIndex * 317}` };
}

/** The intensity of a class that speeds up and slows down about every 6 minutes. */
export function simulateIntensity(seconds: number): number {
  return 0.5 + 0.2 * Math.sin(seconds / 60);
}

/** A smooth curve per student around the class's `intensity`, from 0 (seated) to 1 (sprinting). */
export function simulateBpm(strapIndex: number, seconds: number, intensity: number): number {
  const personalOffset = 14 * Math.sin(strapIndex * 2.4);
  const slowWave = 17 * Math.sin(seconds / (31 + (strapIndex % 7) * 6) + strapIndex * 1.7);
  const fastWave = 3 * Math.sin(seconds / 4 + strapIndex);
  return Math.round(88 + 88 * intensity + personalOffset + slowWave + fastWave);
}
