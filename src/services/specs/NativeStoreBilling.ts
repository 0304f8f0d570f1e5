import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface StoreProduct {
  title: string;
  displayPrice: string;
  /** ISO 8601 duration with one unit, for example "P1Y". */
  billingPeriod: string;
}

/**
 * Codegen spec of the Swift and Kotlin billing modules. A boolean result is true when the account
 * is entitled to `productId`. The `code` of a rejection is a `BillingErrorCode`.
 */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<StoreProduct>;
  hasEntitlement(productId: string): Promise<boolean>;
  purchaseProduct(productId: string): Promise<boolean>;
  restorePurchase(productId: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
