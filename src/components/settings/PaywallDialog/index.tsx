import Crown from 'lucide-react-native/icons/crown';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProProduct } from '../../../hooks/queries/useProProduct';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useEntitlementStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import type { ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextButton } from '../../ui/TextButton';
import { LegalDialog } from '../Legal/LegalDialog';
import { RENEWAL_TERMS } from '../Legal/legalPages';
import { PRICE_NOTICE } from './describeBillingResult';
import { OfferCard } from './OfferCard';
import { useBillingRequest } from './useBillingRequest';
import { usePaywallClose } from './usePaywallClose';

interface PaywallDialogProps {
  reason: 'class' | 'pdf' | 'settings';
  /** Called once the paywall has closed, if Pro became active while it was open. */
  onUnlock?(): void;
}

const REASON_TEXTS = {
  class: { title: 'Add more classes with Pro', message: 'The free plan has one class.' },
  pdf: { title: 'Export PDFs with Pro', message: 'CSV export is on the free plan.' },
  settings: { title: 'Do more with Pro', message: 'For every class you teach.' },
};

export function PaywallDialog({ reason, onUnlock }: PaywallDialogProps): JSX.Element {
  const { isShort } = useBreakpoints();
  const closePaywall = usePaywallClose(onUnlock);
  const productQuery = useProProduct();
  const activeRequest = useEntitlementStore(state => state.activeRequest);
  const { notice: requestNotice, failedRequest, startRequest, clearNotice } = useBillingRequest();
  const { openDialog } = useDialog();

  function handlePriceRetry(): void {
    clearNotice();
    productQuery.refetch();
  }

  function handleDismiss(): void {
    // A stray tap on the backdrop while the store's sheet opens must not cancel `onUnlock`.
    if (activeRequest === null) {
      closePaywall();
    }
  }

  const notice = requestNotice ?? (productQuery.isError ? PRICE_NOTICE : null);
  const noticeAction =
    failedRequest === 'restore'
      ? { label: 'Try again', onPress: () => startRequest('restore') }
      : undefined;
  const primaryAction: ButtonProps = productQuery.isError
    ? { label: 'Try again', onPress: handlePriceRetry }
    : {
        label: failedRequest === 'purchase' ? 'Try again' : 'Subscribe',
        isBusy: activeRequest === 'purchase',
        isDisabled: productQuery.isPending || activeRequest === 'restore',
        onPress: () => startRequest('purchase'),
      };

  return (
    <Dialog
      {...REASON_TEXTS[reason]}
      icon={isShort ? undefined : Crown}
      isWide
      notice={notice && <Banner {...notice} action={noticeAction} />}
      actions={[{ label: 'Not now', variant: 'secondary', onPress: closePaywall }, primaryAction]}
      onDismiss={handleDismiss}
    >
      <OfferCard product={productQuery.data} isLoading={productQuery.isPending} />
      <View>
        <AppText variant="caption" color="textSecondary" align="center">
          {RENEWAL_TERMS}
        </AppText>
        <View style={styles.links}>
          <TextButton label="Privacy" onPress={() => openDialog(<LegalDialog page="privacy" />)} />
          <TextButton label="Terms" onPress={() => openDialog(<LegalDialog page="terms" />)} />
          <TextButton
            label={activeRequest === 'restore' ? 'Restoring…' : 'Restore purchases'}
            onPress={() => startRequest('restore')}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
