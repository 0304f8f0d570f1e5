import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupAlerts } from '../../../domain/session/openAlerts';
import { useDialog } from '../../../hooks/useDialog';
import { useOpenAlerts } from '../../../hooks/useOpenAlerts';
import { useSessionStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { AlertRow } from './AlertRow';

export function AlertsDialog(): JSX.Element {
  const { closeDialog } = useDialog();
  const alerts = useOpenAlerts();
  const acknowledgeAlerts = useSessionStore(state => state.acknowledgeAlerts);
  const hasAlerts = alerts.length > 0;

  function handleAcknowledgeAll(): void {
    closeDialog();
    acknowledgeAlerts(alerts);
  }

  return (
    <Dialog
      title="Alerts"
      actions={hasAlerts ? [{ label: 'Acknowledge all', onPress: handleAcknowledgeAll }] : []}
      hasCloseButton
      isWide
    >
      <View style={styles.rows}>
        {groupAlerts(alerts).map(group => (
          <AlertRow key={`${group[0]?.studentId}/${group[0]?.type}`} alerts={group} />
        ))}
        {!hasAlerts && (
          <AppText color="textSecondary">No one needs your attention right now.</AppText>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
