import type { Verdict } from '../domain/results/sessionTotals';

export const VERDICT_LABELS: Record<Verdict, string> = {
  reached: 'Reached 50%',
  below: 'Below 50%',
  insufficientData: 'Not enough data',
};
