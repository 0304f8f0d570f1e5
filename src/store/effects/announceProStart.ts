import type { AppStores } from '../AppStores';

/** Reports Pro whenever a request brings it: also after "Not now", a timeout or a late approval. */
export function announceProStart({ entitlementStore, noticeStore }: AppStores): () => void {
  return entitlementStore.subscribe(({ isPro, hasSentRequest }, previous) => {
    if (isPro && !previous.isPro && hasSentRequest) {
      noticeStore.getState().showToast('Pro is active');
    }
  });
}
