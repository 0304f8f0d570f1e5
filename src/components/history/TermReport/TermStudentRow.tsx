import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import type { TermStudent } from '../../../domain/results/termReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCount } from '../../../utils/format';
import { Badge } from '../../ui/Badge';
import { TotalsRow } from '../TotalsRow';
import { MinutesFigure } from '../TotalsRow/MinutesFigure';

interface TermStudentRowProps {
  student: TermStudent;
}

export function TermStudentRow({ student }: TermStudentRowProps): JSX.Element {
  const { studentId, presentCount, sessionCount, mvpaSeconds, meanMvpaSeconds } = student;
  const navigation = useNavigation();
  const { formatMinutes } = useFormatters();
  const hasAttended = presentCount > 0;

  const openHistory = (): void => navigation.navigate('StudentHistory', { studentId });

  return (
    <TotalsRow
      title={student.displayName}
      caption={`Attended ${presentCount} of ${formatCount(sessionCount, 'lesson')}`}
      totals={hasAttended ? student : undefined}
      trailing={
        hasAttended ? (
          <MinutesFigure
            seconds={mvpaSeconds}
            caption={`${formatMinutes(meanMvpaSeconds)} per lesson`}
          />
        ) : (
          <Badge label="Absent" />
        )
      }
      onPress={student.isRemoved ? undefined : openHistory}
    />
  );
}
