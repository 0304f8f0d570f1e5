import type { Entitlement } from '../../domain/entitlement';

export interface ProProduct {
  title: string;
  /** Formatted by the store in the account's currency, for example "$29.99". */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

/** `pending` is a purchase that awaits approval or payment. It grants nothing yet. */
export const BILLING_ERROR_CODES = ['cancelled', 'pending', 'offline', 'refused'] as const;
export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
  }
}

/** Every method rejects with a `BillingError`. None has a timeout of its own. */
export interface Billing {
  getProduct(): Promise<ProProduct>;
  getEntitlement(): Promise<Entitlement>;
  purchasePro(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  openSubscriptionSettings(): Promise<void>;
}
