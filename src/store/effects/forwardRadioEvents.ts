import type { AppStores } from '../AppStores';

export function forwardRadioEvents({ services, radioStore, sessionStore }: AppStores): () => void {
  return services.heartRateSource.addListener(event => {
    radioStore.getState().handleEvent(event);
    if (event.type === 'reading') {
      sessionStore.getState().addReading(event.strapId, event.bpm);
    }
  });
}
