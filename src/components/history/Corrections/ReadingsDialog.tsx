import { useState, type JSX } from 'react';
import type { SessionReport, StudentRow } from '../../../domain/results/sessionReport';
import { setCorrections } from '../../../domain/session/corrections';
import type { Correction } from '../../../domain/session/session';
import { useCorrection } from '../../../hooks/mutations/useCorrection';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinStudentNames } from '../../../reports/correctionText';
import { getSourceLabels } from '../../../reports/sessionText';
import type { Formatters } from '../../../utils/formatters';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid } from '../../ui/OptionGrid';

interface ReadingsDialogProps {
  report: SessionReport;
  type: Correction['type'];
  initialStudentIds?: string[];
}

const OPTIONS_BY_TYPE = {
  swap: {
    studentCount: 2,
    title: 'Swap readings',
    message: "Choose two students who wore each other's straps.",
    submitLabel: 'Swap',
  },
  exclusion: {
    studentCount: 1,
    title: 'Set readings aside',
    message:
      "Choose a student whose strap readings shouldn't count, such as a strap left on a bench.",
    submitLabel: 'Set aside',
  },
};

/** Chooses the students of a new correction. */
export function ReadingsDialog({
  report,
  type,
  initialStudentIds = [],
}: ReadingsDialogProps): JSX.Element {
  const { session } = report;
  const { studentCount, title, message, submitLabel } = OPTIONS_BY_TYPE[type];
  const formatters = useFormatters();
  const { isNarrow } = useBreakpoints();
  const { closeDialog } = useDialog();
  const applyCorrection = useCorrection(session);
  const [selectedIds, setSelectedIds] = useState(initialStudentIds);
  const correction = createCorrection(type, selectedIds);
  const rows = report.rows.filter(row => type === 'swap' || row.sources.includes('strap'));

  /** A choice beyond `studentCount` replaces the latest one. */
  function toggleStudent(studentId: string): void {
    setSelectedIds(
      selectedIds.includes(studentId)
        ? selectedIds.filter(id => id !== studentId)
        : [...selectedIds.slice(0, studentCount - 1), studentId],
    );
  }

  function handleSubmit(): void {
    if (correction) {
      closeDialog();
      applyCorrection(recording => setCorrections(recording, [...session.corrections, correction]));
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      isWide
      notice={
        <AppText variant="captionStrong" align="center">
          {joinStudentNames(report, selectedIds) || 'Nobody chosen yet'}
        </AppText>
      }
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        { label: submitLabel, isDisabled: correction === undefined, onPress: handleSubmit },
      ]}
    >
      <OptionGrid
        accessibilityLabel="Students"
        optionRole={studentCount > 1 ? 'checkbox' : 'radio'}
        columnCount={isNarrow ? 2 : 3}
        options={rows.map(row => ({
          id: row.studentId,
          title: row.displayName,
          detail: describeOption(row, formatters),
          isSelected: selectedIds.includes(row.studentId),
          onPress: () => toggleStudent(row.studentId),
        }))}
      />
    </Dialog>
  );
}

/** Undefined until enough students are chosen. */
function createCorrection(
  type: Correction['type'],
  [firstId, secondId]: string[],
): Correction | undefined {
  if (firstId === undefined) {
    return undefined;
  }
  if (type === 'exclusion') {
    return { type, studentIds: [firstId] };
  }
  return secondId === undefined ? undefined : { type, studentIds: [firstId, secondId] };
}

function describeOption(row: StudentRow, { formatMinutes }: Formatters): string {
  return row.sources.includes('strap')
    ? `${formatMinutes(row.mvpaSeconds)} min MVPA`
    : getSourceLabels(row).join(', ');
}
