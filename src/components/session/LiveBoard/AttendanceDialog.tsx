import { useCallback, useRef, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortenNames } from '../../../domain/roster/shortNames';
import { getAttendance, type Attendance } from '../../../domain/session/attendance';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useNoticeStore, useSessionStore } from '../../../hooks/useStores';
import type { Undo } from '../../../store/session/sessionCommands';
import { SPACING } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { AddStudentDialog } from '../../classes/StudentForm/AddStudentDialog';
import { Dialog } from '../../ui/Dialog';
import { AttendanceCheckbox } from './AttendanceCheckbox';

const MAX_NAME_LENGTH = 20;

export function AttendanceDialog(): JSX.Element {
  const { openDialog, closeDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const classId = useLiveSession(session => session.classId);
  const roster = useRoster(classId);
  const attendanceByStudent = useLiveSession(session =>
    Object.fromEntries(
      session.participants.map(participant => [participant.studentId, getAttendance(participant)]),
    ),
  );
  const setAttendance = useSessionStore(state => state.setAttendance);
  const showToast = useNoticeStore(state => state.showToast);
  // The absences marked in this dialog. A second tap undoes one, which restores the student's rating.
  const undoByStudent = useRef(new Map<string, Undo>()).current;

  const toggleAttendance = useCallback(
    (studentId: string, attendance: Attendance) => {
      const undoAbsence = undoByStudent.get(studentId);
      if (undoAbsence) {
        undoByStudent.delete(studentId);
        undoAbsence();
      } else if (attendance === 'present') {
        undoByStudent.set(studentId, setAttendance(studentId, 'absent'));
      } else {
        setAttendance(studentId, 'present');
      }
    },
    [setAttendance, undoByStudent],
  );

  function handleClose(): void {
    closeDialog();
    if (undoByStudent.size > 0) {
      showToast(`Marked ${formatCount(undoByStudent.size, 'student')} absent`, {
        label: 'Undo',
        onPress: () => undoByStudent.forEach(undoAbsence => undoAbsence()),
      });
    }
  }

  const shortNames = shortenNames(
    roster.map(student => student.displayName),
    MAX_NAME_LENGTH,
  );
  const presentCount = roster.filter(({ id }) => attendanceByStudent[id] === 'present').length;

  return (
    <Dialog
      title="Attendance"
      message={`${presentCount} of ${roster.length} present. Tap anyone who is absent.`}
      actions={[
        {
          label: 'Add student',
          variant: 'secondary',
          onPress: () => openDialog(<AddStudentDialog classId={classId} />),
        },
        { label: 'Done', onPress: handleClose },
      ]}
      onDismiss={handleClose}
      isWide
    >
      <View role="group" aria-label="Present students" style={styles.grid}>
        {roster.map(({ id, displayName }, index) => (
          <View key={id} style={[styles.cell, isNarrow && styles.narrowCell]}>
            <AttendanceCheckbox
              studentId={id}
              name={displayName}
              shortName={shortNames[index] ?? displayName}
              attendance={attendanceByStudent[id] ?? 'present'}
              onToggle={toggleAttendance}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs, width: '33.33%' },
  narrowCell: { width: '50%' },
});
