import type { Entitlement } from '../src/domain/entitlement';
import {
  BILLING_ERROR_CODES,
  BillingError,
  type Billing,
  type ProProduct,
} from '../src/services/billing/Billing';

export const BILLING_OUTCOMES = [
  'success',
  ...BILLING_ERROR_CODES,
  'timeout',
  'unanswered',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const TIMEOUT_MS = 5_000;

/**
 * `offline`, `timeout` and `unanswered` apply to every request, `cancelled` and `refused` to a
 * purchase or a restore, and `pending` to a purchase.
 */
export class FakeBilling implements Billing {
  outcome: BillingOutcome = 'success';
  isSubscribed = false;
  purchaseCount = 0;
  openSettingsCount = 0;

  constructor(private readonly onPurchase?: () => void) {}

  async getProduct(): Promise<ProProduct> {
    await this.connectToStore();
    return { title: 'Rallybeat Pro', displayPrice: '$59.99', periodUnit: 'year', periodCount: 1 };
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connectToStore();
    return { isPro: this.isSubscribed, checkedAt: new Date().toISOString() };
  }

  async purchasePro(): Promise<Entitlement> {
    this.purchaseCount += 1;
    await this.showStoreSheet();
    if (this.outcome === 'pending') {
      throw new BillingError(this.outcome);
    }
    this.isSubscribed = true;
    this.onPurchase?.();
    return this.getEntitlement();
  }

  async restore(): Promise<Entitlement> {
    await this.showStoreSheet();
    return this.getEntitlement();
  }

  async openSubscriptionSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  private async showStoreSheet(): Promise<void> {
    await this.connectToStore();
    if (this.outcome === 'cancelled' || this.outcome === 'refused') {
      throw new BillingError(this.outcome);
    }
  }

  private async connectToStore(): Promise<void> {
    if (this.outcome === 'unanswered') {
      await new Promise(() => {});
    }
    if (this.outcome === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, TIMEOUT_MS));
      throw new BillingError('offline');
    }
    if (this.outcome === 'offline') {
      throw new BillingError('offline');
    }
  }
}
