import { useRef, type JSX } from 'react';
import { getAttendance } from '../../../domain/session/attendance';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useNoticeStore, useSessionStore } from '../../../hooks/useStores';
import type { Undo } from '../../../store/session/sessionCommands';
import { formatCount } from '../../../utils/format';
import { AddStudentDialog } from '../../classes/StudentForm/AddStudentDialog';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';
import { ATTENDANCE_LABELS } from '../AttendanceControl';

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

  function toggleAttendance(studentId: string): void {
    const undoAbsence = undoByStudent.get(studentId);
    if (undoAbsence) {
      undoByStudent.delete(studentId);
      undoAbsence();
    } else if (attendanceByStudent[studentId] === 'present') {
      undoByStudent.set(studentId, setAttendance(studentId, 'absent'));
    } else {
      setAttendance(studentId, 'present');
    }
  }

  function handleClose(): void {
    closeDialog();
    if (undoByStudent.size > 0) {
      showToast(`Marked ${formatCount(undoByStudent.size, 'student')} absent`, {
        label: 'Undo',
        onPress: () => undoByStudent.forEach(undoAbsence => undoAbsence()),
      });
    }
  }

  const options = roster.map(({ id, displayName }): GridOption => {
    const attendance = attendanceByStudent[id] ?? 'present';
    return {
      id,
      title: displayName,
      detail: ATTENDANCE_LABELS[attendance],
      isSelected: attendance === 'present',
      onPress: () => toggleAttendance(id),
    };
  });
  const presentCount = options.filter(option => option.isSelected).length;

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
      <OptionGrid
        accessibilityLabel="Present students"
        optionRole="checkbox"
        columnCount={isNarrow ? 2 : 3}
        options={options}
      />
    </Dialog>
  );
}
