import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '../domain/entitlement';
import { BillingError, type Billing, type BillingErrorCode } from '../services/billing/Billing';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import { saveState } from './saveState';

export type BillingRequest = 'purchase' | 'restore';
export type BillingResult = 'subscribed' | 'notSubscribed' | 'timeout' | BillingErrorCode;

/** A purchase takes longer, because the user fills in the store's sheet meanwhile. */
const TIMEOUT_MS_BY_REQUEST: Record<BillingRequest, number> = {
  purchase: 120_000,
  restore: 30_000,
};

export interface EntitlementState {
  isPro: boolean;
  activeRequest: BillingRequest | null;
  /** True from the first purchase or restore since launch. */
  hasSentRequest: boolean;
  /** Never rejects: the cached entitlement stands when the store is unreachable. */
  refreshEntitlement(): Promise<void>;
  /**
   * Never rejects. A response that arrives after `timeout` is still saved. A call during
   * `activeRequest` sends nothing and resolves to `cancelled`.
   */
  sendRequest(request: BillingRequest): Promise<BillingResult>;
}

export async function loadEntitlementStore(
  database: Database,
  billing: Billing,
): Promise<StoreApi<EntitlementState>> {
  // An unreadable cache means Free until the billing query answers.
  const cached = await database.readOrRebuild(KEYS.entitlement, () => null);
  // Responses can arrive out of order. A query is numbered when it starts, and a purchase or a
  // restore when it completes, so that a slow query never overwrites a newer entitlement.
  let lastSequenceNumber = 0;
  let savedSequenceNumber = 0;

  function createSequenceNumber(): number {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  return createStore<EntitlementState>((set, get, store) => {
    function saveEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
      if (sequenceNumber < savedSequenceNumber) {
        return;
      }
      savedSequenceNumber = sequenceNumber;
      // A missing key means Free, so a user who was never Pro needs no write.
      if (entitlement.isPro || get().isPro) {
        saveState(database, store, { isPro: entitlement.isPro }, transaction =>
          transaction.writeValue(KEYS.entitlement, entitlement),
        );
      }
    }

    async function completeRequest(request: BillingRequest): Promise<BillingResult> {
      try {
        const entitlement =
          request === 'purchase' ? await billing.purchasePro() : await billing.restore();
        saveEntitlement(entitlement, createSequenceNumber());
        return entitlement.isPro ? 'subscribed' : 'notSubscribed';
      } catch (error) {
        return error instanceof BillingError ? error.code : 'refused';
      }
    }

    return {
      isPro: cached?.isPro ?? false,
      activeRequest: null,
      hasSentRequest: false,

      async refreshEntitlement() {
        const sequenceNumber = createSequenceNumber();
        const entitlement = await billing.getEntitlement().catch(() => null);
        if (entitlement !== null) {
          saveEntitlement(entitlement, sequenceNumber);
        }
      },

      async sendRequest(request) {
        if (get().activeRequest !== null) {
          return 'cancelled';
        }
        set({ activeRequest: request, hasSentRequest: true });
        const result = await pTimeout(completeRequest(request), {
          milliseconds: TIMEOUT_MS_BY_REQUEST[request],
          fallback: (): BillingResult => 'timeout',
        });
        set({ activeRequest: null });
        return result;
      },
    };
  });
}
