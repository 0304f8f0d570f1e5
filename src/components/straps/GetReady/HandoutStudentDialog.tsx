import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Handshake from 'lucide-react-native/icons/handshake';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attendance } from '../../../domain/session/attendance';
import type { StudentStrap } from '../../../domain/straps/studentStraps';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useNoticeStore } from '../../../hooks/useStores';
import { setPreparedAttendance } from '../../../store/actions/preparation';
import { SPACING } from '../../../theme';
import { ATTENDANCE_LABELS, AttendanceControl } from '../../session/AttendanceControl';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ChangeStrapDialog } from '../ChangeStrapDialog';
import { LendStrapDialog } from '../ChangeStrapDialog/LendStrapDialog';
import { describeStudentStrap } from '../describeStudentStrap';

interface HandoutStudentDialogProps {
  entry: StudentStrap;
}

export function HandoutStudentDialog({ entry }: HandoutStudentDialogProps): JSX.Element {
  const { student, attendance, strap } = entry;
  const { openDialog, closeDialog } = useDialog();
  const setAttendance = useAction(setPreparedAttendance);
  const showToast = useNoticeStore(state => state.showToast);

  function handleAttendance(newAttendance: Attendance): void {
    closeDialog();
    setAttendance(student, newAttendance);
    showToast(`${student.displayName} is ${ATTENDANCE_LABELS[newAttendance].toLowerCase()}`, {
      label: 'Undo',
      onPress: () => setAttendance(student, attendance),
    });
  }

  return (
    <Dialog
      title={student.displayName}
      message={describeStudentStrap(entry)}
      avatar={<Avatar initials={student.initials} />}
      hasCloseButton
    >
      <AttendanceControl attendance={attendance} onChange={handleAttendance} />
      <View style={styles.buttons}>
        {strap && attendance !== 'present' && (
          <Button
            label="Lend for today"
            variant="accent"
            icon={Handshake}
            onPress={() => openDialog(<LendStrapDialog strap={strap} student={student} />)}
          />
        )}
        <Button
          label={strap ? 'Change strap' : 'Give a strap'}
          variant="secondary"
          icon={Bluetooth}
          onPress={() => openDialog(<ChangeStrapDialog student={student} />)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
