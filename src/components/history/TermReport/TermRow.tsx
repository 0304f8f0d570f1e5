import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { SelectedPeriod } from '../../../domain/results/period';
import { SPACING } from '../../../theme';
import { SessionGroupHeader } from '../SessionGroupHeader';
import { SessionRow } from '../SessionRow';
import { TermPlanRow } from './TermPlanRow';
import type { TermRowData } from './termRows';
import { TermStudentRow } from './TermStudentRow';

interface TermRowProps {
  row: TermRowData;
  period: SelectedPeriod;
}

export function TermRow({ row, period }: TermRowProps): JSX.Element {
  switch (row.type) {
    case 'class':
      return (
        <SessionGroupHeader
          title={row.termClass.schoolClass.name}
          sessions={row.termClass.sessions}
          style={styles.classHeader}
        />
      );
    case 'student':
      return <TermStudentRow report={row.report} classId={row.classId} period={period} />;
    case 'session':
      return <SessionRow session={row.session} />;
    case 'plan':
      return <TermPlanRow group={row.group} />;
  }
}

const styles = StyleSheet.create({
  classHeader: { marginHorizontal: -SPACING.md },
});
