import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { STORE_NAME } from '../../../services/billing/storeName';
import type { BillingRequest, BillingResult } from '../../../store/entitlementStore';

export interface BillingNotice {
  icon: LucideIcon;
  title: string;
  message: string;
}

export const PRICE_NOTICE: BillingNotice = {
  icon: CircleAlert,
  title: "Couldn't get the price",
  message: `Check that you're online and signed in to ${STORE_NAME}.`,
};

export function canRetry(result: BillingResult): boolean {
  return result === 'offline' || result === 'timeout' || result === 'refused';
}

/** Returns null for a result that needs no explanation. */
export function describeBillingResult(
  request: BillingRequest,
  result: BillingResult,
): BillingNotice | null {
  switch (result) {
    case 'subscribed':
    case 'cancelled':
      return null;
    case 'offline':
      return {
        icon: WifiOff,
        title: `Couldn't reach ${STORE_NAME}`,
        message: 'Check your internet connection.',
      };
    case 'timeout':
      return {
        icon: Clock,
        title: `No answer from ${STORE_NAME}`,
        message: 'Check your internet connection.',
      };
    case 'pending':
      return {
        icon: Clock,
        title: 'Purchase pending',
        message: 'Pro starts once the payment is approved.',
      };
    case 'notSubscribed':
      return {
        icon: CircleAlert,
        title: 'No active subscription found',
        message: `Sign in to ${STORE_NAME} with the account that bought Pro.`,
      };
    case 'refused':
      return {
        icon: CircleAlert,
        title: request === 'purchase' ? "The purchase didn't go through" : "Couldn't restore Pro",
        message: `Check your account in ${STORE_NAME}. A school device may block purchases.`,
      };
  }
}
