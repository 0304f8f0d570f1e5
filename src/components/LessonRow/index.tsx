import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { getVerdict, type SessionTotals } from '../../domain/reports/sessionTotals';
import { getTermTotals } from '../../domain/reports/termTotals';
import { getSessionRef } from '../../domain/session/session';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { TotalsRow } from '../TotalsRow';
import { VerdictBadge } from '../VerdictBadge';

interface LessonRowProps {
  lesson: SessionTotals;
  className: string;
}

/** A class's lesson in a list. It opens the summary. */
export function LessonRow({ lesson, className }: LessonRowProps): JSX.Element {
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const { formatShortDate, formatTime } = useFormatters();
  const start = `${formatShortDate(lesson.startedAt)}, ${formatTime(lesson.startedAt)}`;
  const minutes = Math.max(Math.round(lesson.durationSeconds / 60), 1);

  return (
    <TotalsRow
      title={className}
      caption={isNarrow ? start : `${start} · ${minutes} min`}
      totals={getTermTotals([lesson])}
      trailing={<VerdictBadge verdict={getVerdict(lesson)} />}
      onPress={() => navigation.navigate('SessionSummary', getSessionRef(lesson))}
    />
  );
}
