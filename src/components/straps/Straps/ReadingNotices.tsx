import Info from 'lucide-react-native/icons/info';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunningClassId } from '../../../hooks/useLiveSession';
import { useRadioStore } from '../../../hooks/useStores';
import { selectBluetoothError } from '../../../store/radioStore';
import { SPACING, useTheme } from '../../../theme';
import { InlineNotice } from '../../ui/InlineNotice';
import { RotationNotice } from '../RotationNotice';
import { useMatchCandidates } from './useMatchCandidates';

/** Explains missing or slow readings, unless the Bluetooth banner already does. */
export function ReadingNotices(): JSX.Element | null {
  const { colors } = useTheme();
  const isSessionRunning = useRunningClassId() !== undefined;
  const isRotating = useRadioStore(state => state.rotationIntervalSeconds !== null);
  const { missingStraps, newStraps } = useMatchCandidates();
  const hasLikelyMatch = missingStraps.some(({ name }) =>
    newStraps.some(strap => strap.name === name),
  );
  const hasBluetoothError = useRadioStore(selectBluetoothError) !== null;
  if (hasBluetoothError || !(isSessionRunning || isRotating || hasLikelyMatch)) {
    return null;
  }
  return (
    <View style={[styles.notices, { borderColor: colors.divider }]}>
      {isSessionRunning && (
        <InlineNotice
          icon={Info}
          text="A lesson is running, so straps outside it may show no reading."
        />
      )}
      {hasLikelyMatch && (
        <InlineNotice
          icon={Info}
          text="A strap can be listed twice on a new tablet or with a new battery. Tap it, then Match."
        />
      )}
      <RotationNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    borderTopWidth: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
