import { createStore, type StoreApi } from 'zustand/vanilla';
import { entitlementSchema, type Entitlement } from '../domain/entitlement';
import type { Billing } from '../services/billing/Billing';
import type { Database } from '../services/storage/Database';

const ENTITLEMENT_KEY = 'entitlement';

export interface EntitlementState {
  isPro: boolean;
  /** Never rejects: the cached entitlement stands when the store is unreachable. */
  refreshEntitlement(): Promise<void>;
  /** Resolves to the new `isPro`, or rejects with a `BillingError`. */
  purchasePro(): Promise<boolean>;
  /** Resolves to the new `isPro`, or rejects with a `BillingError`. */
  restorePurchases(): Promise<boolean>;
}

export async function loadEntitlementStore(
  database: Database,
  billing: Billing,
): Promise<StoreApi<EntitlementState>> {
  const cached = await database.readValue(ENTITLEMENT_KEY, entitlementSchema);
  let updateCount = 0;

  return createStore<EntitlementState>((set, get) => {
    function saveEntitlement(entitlement: Entitlement): boolean {
      updateCount += 1;
      // A missing key means Free, so a user who was never Pro needs no write.
      if (entitlement.isPro || get().isPro) {
        database.writeValue(ENTITLEMENT_KEY, entitlement);
        set({ isPro: entitlement.isPro });
      }
      return entitlement.isPro;
    }

    return {
      isPro: cached?.isPro ?? false,

      async refreshEntitlement() {
        const initialUpdateCount = updateCount;
        const entitlement = await billing.getEntitlement().catch(() => null);
        // A purchase that completed during the query is newer than the query's result.
        if (entitlement !== null && updateCount === initialUpdateCount) {
          saveEntitlement(entitlement);
        }
      },

      purchasePro: () => billing.purchasePro().then(saveEntitlement),

      restorePurchases: () => billing.restore().then(saveEntitlement),
    };
  });
}
