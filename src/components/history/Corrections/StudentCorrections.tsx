import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionReport, StudentRow } from '../../../domain/results/sessionReport';
import { getExcusedSinceMs } from '../../../domain/session/attendance';
import { findParticipant, type Correction } from '../../../domain/session/session';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeSittingOut } from '../../../reports/correctionText';
import { SPACING } from '../../../theme';
import { TextButton } from '../../ui/TextButton';
import { CorrectionList } from './CorrectionList';
import { CorrectionNotice } from './CorrectionNotice';
import { ReadingsDialog } from './ReadingsDialog';
import { SittingOutDialog } from './SittingOutDialog';

interface StudentCorrectionsProps {
  report: SessionReport;
  row: StudentRow;
}

/** One student's corrections so far, and the ways to make another. */
export function StudentCorrections({ report, row }: StudentCorrectionsProps): JSX.Element {
  const { session } = report;
  const { studentId } = row;
  const formatters = useFormatters();
  const { openDialog } = useDialog();
  const participant = findParticipant(session, studentId);
  const sittingOutMs =
    participant && row.attendance === 'sittingOut' ? getExcusedSinceMs(participant) : undefined;

  function openReadingsDialog(type: Correction['type']): void {
    openDialog(<ReadingsDialog report={report} type={type} initialStudentIds={[studentId]} />);
  }

  return (
    <>
      {sittingOutMs !== undefined && (
        <CorrectionNotice
          text={describeSittingOut(session, sittingOutMs, formatters)}
          actionLabel="Change"
          onPress={() =>
            openDialog(<SittingOutDialog session={session} row={row} startMs={sittingOutMs} />)
          }
        />
      )}
      <CorrectionList report={report} studentId={studentId} />
      {row.sources.includes('strap') && (
        <View style={styles.links}>
          <TextButton label="Swap readings" onPress={() => openReadingsDialog('swap')} />
          <TextButton label="Set readings aside" onPress={() => openReadingsDialog('exclusion')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
});
