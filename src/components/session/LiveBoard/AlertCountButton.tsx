import Bell from 'lucide-react-native/icons/bell';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../../hooks/useDialog';
import { useOpenAlertCount } from '../../../hooks/useOpenAlerts';
import { formatCount } from '../../../utils/format';
import { Button } from '../../ui/Button';
import { AlertsDialog } from './AlertsDialog';

export function AlertCountButton(): JSX.Element {
  const { openDialog } = useDialog();
  const alertCount = useOpenAlertCount();
  return (
    <Button
      label={String(alertCount)}
      accessibilityLabel={formatCount(alertCount, 'alert')}
      variant={alertCount > 0 ? 'accent' : 'panel'}
      icon={Bell}
      isCompact
      onPress={() => openDialog(<AlertsDialog />)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 66 },
});
