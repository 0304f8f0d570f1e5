import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { STRAP_CHECK_SECONDS } from '../../../domain/straps/strapCheck/strapCheck';
import { useRadioStore } from '../../../hooks/useStores';
import { selectBluetoothError } from '../../../store/radioStore';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';

interface CheckProgressProps {
  elapsedSeconds: number;
}

export function CheckProgress({ elapsedSeconds }: CheckProgressProps): JSX.Element {
  const hasBluetoothError = useRadioStore(selectBluetoothError) !== null;

  return (
    <Card variant="panel" style={styles.card}>
      <AppText variant="title" color="accent">
        {hasBluetoothError
          ? 'Waiting for Bluetooth'
          : `${STRAP_CHECK_SECONDS - elapsedSeconds}\u00A0s left`}
      </AppText>
      <ProgressBar
        accessibilityLabel="Strap check"
        value={elapsedSeconds}
        max={STRAP_CHECK_SECONDS}
        height={12}
      />
      <AppText variant="caption" color="onPanel">
        Keep the straps on and this screen open.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
