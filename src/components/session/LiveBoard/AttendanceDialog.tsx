import type { JSX } from 'react';
import { getPresentParticipants } from '../../../domain/session/liveSession';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useSessionStore } from '../../../hooks/useStores';
import { AddStudentDialog } from '../../classes/StudentForm/AddStudentDialog';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';

export function AttendanceDialog(): JSX.Element {
  const { openDialog, closeDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const classId = useLiveSession(session => session.classId);
  const roster = useRoster(classId);
  const presentIds = useLiveSession(session =>
    getPresentParticipants(session).map(({ studentId }) => studentId),
  );
  const setAttendance = useSessionStore(state => state.setAttendance);

  const options = roster.map(({ id, displayName }): GridOption => {
    const isAbsent = !presentIds.includes(id);
    return {
      id,
      title: displayName,
      detail: isAbsent ? 'Absent' : 'Present',
      isSelected: isAbsent,
      onPress: () => setAttendance(id, isAbsent ? 'present' : 'absent'),
    };
  });

  return (
    <Dialog
      title="Attendance"
      message={`${presentIds.length} of ${roster.length} present. Tap anyone who is absent.`}
      actions={[
        {
          label: 'Add student',
          variant: 'secondary',
          onPress: () => openDialog(<AddStudentDialog classId={classId} />),
        },
        { label: 'Done', onPress: closeDialog },
      ]}
      isWide
    >
      <OptionGrid
        accessibilityLabel="Absent students"
        optionRole="checkbox"
        columnCount={isNarrow ? 2 : 3}
        options={options}
      />
    </Dialog>
  );
}
