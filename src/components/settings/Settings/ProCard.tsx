import Crown from 'lucide-react-native/icons/crown';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useServices } from '../../../hooks/useAppStore';
import { useDialog } from '../../../hooks/useDialog';
import { useEntitlementStore, useNoticeStore } from '../../../hooks/useStores';
import { STORE_NAME } from '../../../services/billing/storeName';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PaywallDialog } from '../PaywallDialog';
import { canRetry, describeBillingResult } from '../PaywallDialog/describeBillingResult';

export function ProCard(): JSX.Element {
  const { colors } = useTheme();
  const { openDialog } = useDialog();
  const { billing } = useServices();
  const { isPro, activeRequest, sendRequest } = useEntitlementStore(state => state);
  const showToast = useNoticeStore(state => state.showToast);
  const subscriptionSettings = useAsyncAction(
    () => billing.openSubscriptionSettings(),
    `Couldn't open your subscriptions in ${STORE_NAME}`,
  );

  function handleGetPro(): void {
    openDialog(<PaywallDialog reason="settings" />);
  }

  async function handleRestore(): Promise<void> {
    const result = await sendRequest('restore');
    const notice = describeBillingResult('restore', result);
    if (result === 'subscribed') {
      showToast('Pro is restored');
    } else if (notice) {
      const action = canRetry(result) ? { label: 'Try again', onPress: handleRestore } : undefined;
      showToast(`${notice.title}. ${notice.message}`, action);
    }
  }

  return (
    <Card variant="panel" style={styles.card}>
      <View style={styles.status}>
        <View style={styles.text}>
          <AppText variant="heading" color="accent" role="heading">
            {isPro ? 'Pro plan' : 'Free plan'}
          </AppText>
          <AppText variant="caption" color="onPanelSecondary">
            {isPro
              ? 'Your subscription is active. You have unlimited classes and PDF reports.'
              : 'One class, every live feature and CSV export. Pro adds unlimited classes and PDF reports.'}
          </AppText>
        </View>
        <Crown color={colors.accent} size={32} />
      </View>
      <View style={styles.actions}>
        <Button
          label={isPro ? 'Manage subscription' : 'Get Pro'}
          variant="accent"
          onPress={isPro ? subscriptionSettings.runAction : handleGetPro}
          style={styles.action}
        />
        <Button
          label="Restore purchases"
          variant="panel"
          isBusy={activeRequest !== null}
          onPress={handleRestore}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  status: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
