import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { canObserve } from '../../../domain/session/observation';
import { getStudentStatus } from '../../../domain/session/studentStatus';
import { getStrapTitle } from '../../../domain/straps/strap';
import type { Zone } from '../../../domain/zones';
import { useAssignedStrap } from '../../../hooks/useAssignedStrap';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useOpenAlertTypes } from '../../../hooks/useOpenAlerts';
import { useParticipant } from '../../../hooks/useParticipant';
import { useRadioStore, useSessionStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { ChangeStrapDialog } from '../../straps/ChangeStrapDialog';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ALERT_ICONS } from '../AlertIcons';
import { AttendanceButton } from '../AttendanceButton';
import { ZoneButtons } from '../ZoneButtons';
import { describeAlert } from './describeAlert';
import { describeStatus, formatStatus } from './describeStatus';

interface StudentDialogProps {
  student: Student;
}

export function StudentDialog({ student }: StudentDialogProps): JSX.Element {
  const { openDialog, closeDialog } = useDialog();
  const { zoneNames } = useLiveClass();
  const status = useParticipant(student.id, getStudentStatus);
  const isObservable = useParticipant(student.id, canObserve);
  const alertTypes = useOpenAlertTypes(student.id);
  const strap = useAssignedStrap(student.id);
  const isBatteryLow = useRadioStore(state => strap && state.isBatteryLowByStrap[strap.id]);
  const rateStudents = useSessionStore(state => state.rateStudents);
  const setAttendance = useSessionStore(state => state.setAttendance);
  const strapTitle = strap && getStrapTitle(strap);
  const statusText = formatStatus(status, describeStatus(status, zoneNames, strapTitle));
  const isAbsent = status.kind === 'absent';

  function handleRate(zone: Zone): void {
    closeDialog();
    rateStudents(zone, [student.id]);
  }

  function handleAttendance(): void {
    closeDialog();
    setAttendance(student.id, isAbsent ? 'present' : 'absent');
  }

  return (
    <Dialog
      title={student.displayName}
      message={status.kind === 'unknown' && !strap ? 'No rating right now' : statusText}
      actions={[{ label: 'Close', onPress: closeDialog }]}
      isWide
    >
      {(strap || alertTypes.length > 0) && (
        <View style={styles.badges}>
          {alertTypes.map(type => (
            <Badge
              key={type}
              label={describeAlert(type, zoneNames)}
              icon={ALERT_ICONS[type]}
              tone="danger"
            />
          ))}
          {strapTitle !== undefined && <Badge label={strapTitle} icon={Bluetooth} tone="accent" />}
          {isBatteryLow && <Badge label="Low battery" icon={BatteryLow} tone="danger" />}
        </View>
      )}
      {isObservable && (
        <ZoneButtons
          zoneNames={zoneNames}
          actionLabel={`Rate ${student.displayName}`}
          onSelect={handleRate}
          style={styles.zoneButtons}
        />
      )}
      <View style={styles.options}>
        <AttendanceButton isAbsent={isAbsent} onPress={handleAttendance} style={styles.option} />
        <Button
          label={strap ? 'Change strap' : 'Give a strap'}
          variant="secondary"
          icon={Bluetooth}
          onPress={() => openDialog(<ChangeStrapDialog student={student} />)}
          style={styles.option}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, justifyContent: 'center' },
  zoneButtons: { minHeight: 80 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexBasis: 160, flexGrow: 1 },
});
