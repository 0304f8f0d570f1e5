import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import { useRef, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../components/app/DiscardGuard/useDiscardGuard';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { CountdownPanel } from '../components/session/PulseCheck/CountdownPanel';
import { EntryList } from '../components/session/PulseCheck/EntryList';
import { EntryPad } from '../components/session/PulseCheck/EntryPad';
import { getSelectedRow } from '../components/session/PulseCheck/pulseForm';
import { usePulseForm } from '../components/session/PulseCheck/usePulseForm';
import { usePulseLayout } from '../components/session/PulseCheck/usePulseLayout';
import { Button, type ButtonProps } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import {
  createPulseSamples,
  isBlankRow,
  isImplausiblyLow,
  isRejectedRow,
} from '../domain/session/pulseCheck';
import { useLiveSession } from '../hooks/useLiveSession';
import { useNoticeStore, useSessionStore } from '../hooks/useStores';
import { formatCount } from '../utils/format';

export function PulseCheckScreen(): JSX.Element {
  const navigation = useNavigation();
  const { isSideBySide, isCompact, spacing } = usePulseLayout();
  const thresholds = useLiveSession(session => session.thresholds);
  const savePulseCheck = useSessionStore(state => state.savePulseCheck);
  const setPulseEntries = useSessionStore(state => state.setPulseEntries);
  const showToast = useNoticeStore(state => state.showToast);
  const [form, dispatch] = usePulseForm();
  const hasEntries = !form.rows.every(isBlankRow);
  const leaveScreen = useDiscardGuard(hasEntries, () => setPulseEntries(undefined));
  // A second tap on Save can arrive before the screen closes.
  const isSaved = useRef(false);
  const samples = createPulseSamples(form.rows, thresholds);

  function handleSave(): void {
    const rejectedIndex = form.rows.findIndex(isRejectedRow);
    if (rejectedIndex !== -1) {
      dispatch({ type: 'selectRow', index: rejectedIndex });
    } else if (!isSaved.current) {
      isSaved.current = true;
      savePulseCheck(samples);
      showToast(`Pulse Check saved for ${formatCount(samples.length, 'student')}`);
      leaveScreen();
    }
  }

  if (form.rows.length === 0) {
    return (
      <ScreenLayout title="Pulse Check" onBack={navigation.goBack}>
        <EmptyState
          icon={UserX}
          title="Everyone is absent or sitting out"
          message="Go back and tap a student's tile to mark them present."
        />
      </ScreenLayout>
    );
  }

  const selectedRow = getSelectedRow(form);
  const saveAction: ButtonProps = {
    label: 'Save',
    icon: Check,
    isDisabled: !hasEntries || isRejectedRow(selectedRow),
    onPress: handleSave,
  };
  const progressText = `${samples.length} of ${form.rows.length} entered`;
  const incompleteId = form.expectsDigit ? selectedRow.studentId : undefined;
  const lowCount = samples.filter(
    sample => sample.studentId !== incompleteId && isImplausiblyLow(sample),
  ).length;
  const gapStyle = { gap: spacing };
  return (
    <ScreenLayout
      title="Pulse Check"
      subtitle={lowCount > 0 ? `${progressText} · ${lowCount} too low?` : progressText}
      actions={isCompact ? [saveAction] : []}
      showsToast
      onBack={navigation.goBack}
    >
      <View style={[styles.fill, isSideBySide && styles.sideBySide, gapStyle]}>
        <View style={[styles.fill, gapStyle]}>
          <CountdownPanel />
          <EntryList form={form} dispatch={dispatch} />
        </View>
        <View style={[isSideBySide && styles.sidePane, gapStyle]}>
          <EntryPad form={form} dispatch={dispatch} />
          {!isCompact && <Button {...saveAction} />}
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePane: { maxWidth: '52%', width: 380 },
});
