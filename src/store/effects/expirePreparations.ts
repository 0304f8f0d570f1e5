import { getDayStart } from '../../utils/calendar';
import type { AppStores } from '../AppStores';

/** Discards the preparations at midnight, or when the app returns on another day. */
export function expirePreparations({ services, preparationStore }: AppStores): () => void {
  const { removeExpiredPreparations } = preparationStore.getState();
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiry(): void {
    clearTimeout(expiryTimer);
    if (Object.keys(preparationStore.getState().preparationsByClass).length > 0) {
      expiryTimer = setTimeout(removeExpiredPreparations, getDayStart(Date.now(), 1) - Date.now());
    }
  }

  const subscription = services.appState.addEventListener('change', removeExpiredPreparations);
  const unsubscribe = preparationStore.subscribe(scheduleExpiry);
  scheduleExpiry();

  return () => {
    subscription.remove();
    unsubscribe();
    clearTimeout(expiryTimer);
  };
}
