import { Linking, Platform } from 'react-native';
import * as z from 'zod';
import type { Entitlement } from '../../domain/entitlement';
import type { StoreProduct } from '../specs/NativeStoreBilling';
import StoreBilling from '../specs/NativeStoreBilling';
import type { Billing, ProProduct } from './Billing';
import { BILLING_ERROR_CODES, BillingError } from './Billing';

/** The subscription's identifier in both App Store Connect and Play Console. */
const PRODUCT_ID = 'rallybeat_pro';

const APP_STORE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTION_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=com.rallybeat.app`;

const PERIOD_UNITS: Record<string, ProProduct['periodUnit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

const nativeErrorSchema = z.object({ code: z.enum(BILLING_ERROR_CODES) });

function parseProduct({ title, displayPrice, billingPeriod }: StoreProduct): ProProduct {
  const [, periodCount, designator = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const periodUnit = PERIOD_UNITS[designator];
  if (periodUnit === undefined) {
    throw new RangeError(`billingPeriod "${billingPeriod}" is not a single-unit ISO 8601 duration`);
  }
  return { title, displayPrice, periodUnit, periodCount: Number(periodCount) };
}

function createEntitlement(isPro: boolean): Entitlement {
  return { isPro, checkedAt: new Date().toISOString() };
}

function throwBillingError(error: unknown): never {
  throw new BillingError(nativeErrorSchema.safeParse(error).data?.code ?? 'refused');
}

export function createNativeBilling(): Billing {
  return {
    getProduct() {
      return StoreBilling.getProduct(PRODUCT_ID).then(parseProduct).catch(throwBillingError);
    },
    getEntitlement() {
      return StoreBilling.hasEntitlement(PRODUCT_ID).then(createEntitlement, throwBillingError);
    },
    purchasePro() {
      return StoreBilling.purchaseProduct(PRODUCT_ID).then(createEntitlement, throwBillingError);
    },
    restore() {
      return StoreBilling.restorePurchase(PRODUCT_ID).then(createEntitlement, throwBillingError);
    },
    async openSubscriptionSettings() {
      const url = Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTION_URL : PLAY_STORE_SUBSCRIPTION_URL;
      await Linking.openURL(url).catch(throwBillingError);
    },
  };
}
