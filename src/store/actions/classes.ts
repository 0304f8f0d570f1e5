import { canCreateClass } from '../../domain/entitlement';
import type { AppStores } from '../AppStores';

/** An archived class counts toward the free limit. */
export function canAddClass({ entitlementStore, rosterStore }: AppStores): boolean {
  return canCreateClass(rosterStore.getState().classes.length, entitlementStore.getState().isPro);
}
