import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { getVerdict, type SessionTotals } from '../../../domain/results/sessionTotals';
import { getTermTotals } from '../../../domain/results/termTotals';
import { getSessionRef } from '../../../domain/session/session';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { TotalsRow } from '../TotalsRow';
import { VerdictBadge } from '../VerdictBadge';

interface SessionRowProps {
  session: SessionTotals;
  className: string;
}

/** A class's session in a list. It opens the summary. */
export function SessionRow({ session, className }: SessionRowProps): JSX.Element {
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const { formatShortDate, formatTime } = useFormatters();
  const start = `${formatShortDate(session.startedAt)}, ${formatTime(session.startedAt)}`;
  const minutes = Math.max(Math.round(session.durationSeconds / 60), 1);

  return (
    <TotalsRow
      title={className}
      caption={isNarrow ? start : `${start} · ${minutes} min`}
      totals={getTermTotals([session])}
      trailing={<VerdictBadge verdict={getVerdict(session)} />}
      onPress={() => navigation.navigate('SessionSummary', getSessionRef(session))}
    />
  );
}
