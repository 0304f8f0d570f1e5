import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { getAttendance, type Attendance } from '../../../domain/session/attendance';
import { canObserve } from '../../../domain/session/observation';
import { getStrapTitle } from '../../../domain/straps/strap';
import type { Zone } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useStudentAlerts } from '../../../hooks/useOpenAlerts';
import { useParticipant, useWornStrap } from '../../../hooks/useParticipant';
import { useNoticeStore, useRadioStore, useSessionStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { ChangeStrapDialog } from '../../straps/ChangeStrapDialog';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { InlineNotice } from '../../ui/InlineNotice';
import { ATTENDANCE_LABELS, AttendanceControl } from '../AttendanceControl';
import { ZoneButtons } from '../ZoneButtons';
import { AlertRow } from './AlertRow';
import { LiveCurve } from './LiveCurve';
import { StudentFigures } from './StudentFigures';

interface StudentDialogProps {
  student: Student;
}

export function StudentDialog({ student }: StudentDialogProps): JSX.Element {
  const { id: studentId, displayName } = student;
  const { openDialog, closeDialog } = useDialog();
  const { isNarrow } = useBreakpoints();
  const { zoneNames } = useLiveClass();
  const { attendance, maxHr, isObservable, hasSamples } = useParticipant(
    studentId,
    (participant, nowMs) => ({
      attendance: getAttendance(participant),
      maxHr: participant.maxHr,
      isObservable: canObserve(participant, nowMs),
      hasSamples: participant.progress.lastSample !== null,
    }),
  );
  const alerts = useStudentAlerts(studentId, openAlerts => openAlerts);
  const strap = useWornStrap(studentId);
  const isBatteryLow = useRadioStore(state => strap && state.isBatteryLowByStrap[strap.id]);
  const rateStudents = useSessionStore(state => state.rateStudents);
  const setAttendance = useSessionStore(state => state.setAttendance);
  const showToast = useNoticeStore(state => state.showToast);

  function handleRate(zone: Zone): void {
    closeDialog();
    rateStudents(zone, [studentId]);
  }

  function handleAttendance(newAttendance: Attendance): void {
    closeDialog();
    const undoChange = setAttendance(studentId, newAttendance);
    showToast(`${displayName} is ${ATTENDANCE_LABELS[newAttendance].toLowerCase()}`, {
      label: 'Undo',
      onPress: undoChange,
    });
  }

  return (
    <Dialog
      title={displayName}
      message={`${strap ? getStrapTitle(strap) : 'No strap'} · max HR ${maxHr}`}
      avatar={<Avatar initials={student.initials} />}
      hasCloseButton
      isWide
    >
      {alerts.map(alert => (
        <AlertRow key={alert.type} alerts={[{ ...alert, studentId }]} hidesName />
      ))}
      {isBatteryLow && <InlineNotice icon={BatteryLow} text="Low battery" />}
      <StudentFigures studentId={studentId} />
      {isObservable && (
        <ZoneButtons
          zoneNames={zoneNames}
          actionLabel={`Rate ${displayName}`}
          onSelect={handleRate}
          style={styles.zoneButtons}
        />
      )}
      {hasSamples && attendance !== 'absent' && <LiveCurve studentId={studentId} />}
      <View style={styles.options}>
        <AttendanceControl attendance={attendance} onChange={handleAttendance} />
        <Button
          label={strap ? 'Change strap' : 'Give a strap'}
          variant="secondary"
          icon={Bluetooth}
          onPress={() => openDialog(<ChangeStrapDialog student={student} />)}
          style={isNarrow && styles.fullWidth}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  zoneButtons: { minHeight: 64 },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
  fullWidth: { width: '100%' },
});
