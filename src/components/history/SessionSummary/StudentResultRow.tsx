import { memo, type JSX } from 'react';
import {
  hasMinutes,
  type SessionReport,
  type StudentRow,
} from '../../../domain/results/sessionReport';
import { useDialog } from '../../../hooks/useDialog';
import { listRowNotes } from '../../../reports/rowNotes';
import { getSourceLabels } from '../../../reports/sessionText';
import { ResultRow } from './ResultRow';
import { StudentResultDialog } from './StudentResultDialog';

interface StudentResultRowProps {
  report: SessionReport;
  row: StudentRow;
}

export const StudentResultRow = memo(function StudentResultRowView({
  report: { session, totals, zoneNames },
  row,
}: StudentResultRowProps): JSX.Element {
  const { openDialog } = useDialog();
  return (
    <ResultRow
      name={row.displayName}
      times={hasMinutes(row) ? row : null}
      availableSeconds={totals.durationSeconds}
      sourceLabels={[...getSourceLabels(row), ...listRowNotes([row]).map(note => note.label)]}
      zoneNames={zoneNames}
      onPress={() => openDialog(<StudentResultDialog initialSession={session} initialRow={row} />)}
    />
  );
});
