import type { JSX } from 'react';
import { getMeanMvpaSeconds, type ResultTotals } from '../../../domain/results/sessionTotals';
import { MinutesFigure } from '../TotalsRow/MinutesFigure';
import { VerdictBadge } from '../VerdictBadge';

interface MeanMinutesFigureProps {
  totals: ResultTotals;
  caption: string;
}

export function MeanMinutesFigure({ totals, caption }: MeanMinutesFigureProps): JSX.Element {
  const seconds = getMeanMvpaSeconds(totals);

  return seconds === null ? (
    <VerdictBadge verdict="insufficientData" />
  ) : (
    <MinutesFigure seconds={seconds} caption={caption} />
  );
}
