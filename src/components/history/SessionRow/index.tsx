import { useNavigation } from '@react-navigation/native';
import { memo, type JSX } from 'react';
import { getVerdict, type SessionTotals } from '../../../domain/results/sessionTotals';
import { getSessionRef } from '../../../domain/session/session';
import { useClassName } from '../../../hooks/useClassName';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeSessionCoverage, shortenClassName } from '../../../reports/termText';
import { formatDuration } from '../../../utils/format';
import { SECOND_MS } from '../../../utils/time';
import { TotalsRow } from '../TotalsRow';
import { VerdictBadge } from '../VerdictBadge';

interface SessionRowProps {
  session: SessionTotals;
}

/** A class's session in a list. It opens the summary, which can also delete it. */
export const SessionRow = memo(function SessionRowView({
  session,
}: SessionRowProps): JSX.Element | null {
  const { classId, startedAt, durationSeconds, plan } = session;
  const navigation = useNavigation();
  const { formatShortDate, formatTime } = useFormatters();
  const className = useClassName(classId);

  // A deleted class's sessions stay cached until the list has been read again.
  if (className === undefined) {
    return null;
  }
  return (
    <TotalsRow
      title={shortenClassName(className) + (plan ? ` · ${plan.name}` : '')}
      caption={`${formatShortDate(startedAt)}, ${formatTime(startedAt)} · ${formatDuration(durationSeconds * SECOND_MS)}`}
      totals={session}
      detail={describeSessionCoverage(session)}
      trailing={<VerdictBadge verdict={getVerdict(session)} />}
      onPress={() => navigation.navigate('SessionSummary', getSessionRef(session))}
    />
  );
});
