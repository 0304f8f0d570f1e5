import type { JSX } from 'react';
import { getTermTotals, type PlanGroup } from '../../../domain/results/termTotals';
import { describeCoverage, describeVerdicts, getPlanLabel } from '../../../reports/termText';
import { formatCount } from '../../../utils/format';
import { TotalsRow } from '../TotalsRow';
import { MeanMinutesFigure } from './MeanMinutesFigure';

interface TermPlanRowProps {
  group: PlanGroup;
}

export function TermPlanRow({ group }: TermPlanRowProps): JSX.Element {
  const totals = getTermTotals(group.sessions);

  return (
    <TotalsRow
      title={getPlanLabel(group)}
      caption={`${formatCount(group.sessions.length, 'lesson')} · ${describeVerdicts(group.sessions)}`}
      totals={totals}
      detail={describeCoverage(totals)}
      trailing={<MeanMinutesFigure totals={totals} caption="per student" />}
    />
  );
}
