import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { SOURCE_LABELS } from '../../domain/reports/lessonText';
import type { StudentLesson } from '../../domain/reports/studentLessons';
import { getTermTotals } from '../../domain/reports/termTotals';
import { getSessionRef } from '../../domain/session/session';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../Badge';
import { TotalsRow } from '../TotalsRow';
import { MinutesFigure } from '../TotalsRow/MinutesFigure';

interface StudentLessonRowProps {
  lesson: StudentLesson;
}

export function StudentLessonRow({ lesson }: StudentLessonRowProps): JSX.Element {
  const { startedAt, isAbsent, mvpaSeconds, sources } = lesson;
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();

  return (
    <TotalsRow
      title={formatDate(startedAt)}
      caption={[formatTime(startedAt), ...sources.map(source => SOURCE_LABELS[source])].join(' · ')}
      totals={isAbsent ? undefined : getTermTotals([lesson])}
      trailing={
        isAbsent ? <Badge label="Absent" /> : <MinutesFigure seconds={mvpaSeconds} caption="MVPA" />
      }
      onPress={() => navigation.navigate('SessionSummary', getSessionRef(lesson))}
    />
  );
}
