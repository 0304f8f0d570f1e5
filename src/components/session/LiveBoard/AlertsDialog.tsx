import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useOpenAlerts } from '../../../hooks/useOpenAlerts';
import { useRoster } from '../../../hooks/useRoster';
import { useSessionStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import type { ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { describeAlert } from './describeAlert';

export function AlertsDialog(): JSX.Element {
  const { closeDialog } = useDialog();
  const { id: classId, zoneNames } = useLiveClass();
  const roster = useRoster(classId);
  const alerts = useOpenAlerts();
  const acknowledgeAlerts = useSessionStore(state => state.acknowledgeAlerts);
  const hasAlerts = alerts.length > 0;

  function handleAcknowledgeAll(): void {
    closeDialog();
    acknowledgeAlerts(alerts);
  }

  const closeAction: ButtonProps = { label: 'Close', variant: 'secondary', onPress: closeDialog };
  const acknowledgeAction = { label: 'Acknowledge all', onPress: handleAcknowledgeAll };
  return (
    <Dialog
      icon={Bell}
      title="Alerts"
      message={hasAlerts ? undefined : 'No one needs your attention right now.'}
      actions={hasAlerts ? [closeAction, acknowledgeAction] : [closeAction]}
    >
      {alerts.map(alert => {
        const name = roster.find(({ id }) => id === alert.studentId)?.displayName;
        const description = describeAlert(alert.type, zoneNames);
        return (
          <View key={`${alert.studentId}/${alert.type}`} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </View>
            <IconButton
              icon={Check}
              accessibilityLabel={`Acknowledge ${description} for ${name}`}
              onPress={() => acknowledgeAlerts([alert])}
            />
          </View>
        );
      })}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});
