import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import type { StudentSession } from '../../../domain/results/studentSessions';
import { getTermTotals } from '../../../domain/results/termTotals';
import { getSessionRef } from '../../../domain/session/session';
import { useFormatters } from '../../../hooks/useFormatters';
import { SOURCE_LABELS } from '../../../reports/sessionText';
import { Badge } from '../../ui/Badge';
import { TotalsRow } from '../TotalsRow';
import { MinutesFigure } from '../TotalsRow/MinutesFigure';

interface StudentSessionRowProps {
  session: StudentSession;
}

export function StudentSessionRow({ session }: StudentSessionRowProps): JSX.Element {
  const { startedAt, isAbsent, mvpaSeconds, sources } = session;
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();

  return (
    <TotalsRow
      title={formatDate(startedAt)}
      caption={[formatTime(startedAt), ...sources.map(source => SOURCE_LABELS[source])].join(' · ')}
      totals={isAbsent ? undefined : getTermTotals([session])}
      trailing={
        isAbsent ? <Badge label="Absent" /> : <MinutesFigure seconds={mvpaSeconds} caption="MVPA" />
      }
      onPress={() => navigation.navigate('SessionSummary', getSessionRef(session))}
    />
  );
}
