import type { Verdict } from '../domain/results/sessionTotals';
import type { Outcome } from '../domain/results/studentSessions';

export const VERDICT_LABELS: Record<Verdict, string> = {
  reached: 'Reached 50%',
  below: 'Below 50%',
  insufficientData: 'Not enough data',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  met: 'On target',
  missed: 'Below target',
  unmeasured: 'Not enough data',
  satOut: 'Sat out',
  absent: 'Absent',
};
