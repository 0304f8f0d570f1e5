import type { AppStores } from '../AppStores';
import { subscribeToStores } from '../subscribeToStores';

/** Applies `displayMode`. Stopping leaves it applied, so a reload of the stores mirrors nothing. */
export function syncExternalDisplay({
  services: { externalDisplay },
  displayStore,
  settingsStore,
}: AppStores): () => void {
  const isProjectionEnabled = (): boolean =>
    settingsStore.getState().settings.displayMode === 'wall';
  const applyMode = (): void => externalDisplay.setProjectionEnabled(isProjectionEnabled());

  const removeListener = externalDisplay.addListener(status => displayStore.setState({ status }));
  const unsubscribe = subscribeToStores([settingsStore], isProjectionEnabled, applyMode);
  applyMode();

  return () => {
    removeListener();
    unsubscribe();
  };
}
