import NativeExternalDisplay from '../specs/NativeExternalDisplay';
import type { DisplayStatus, ExternalDisplay } from './ExternalDisplay';

export function createNativeExternalDisplay(): ExternalDisplay {
  return {
    setProjectionEnabled: isEnabled => NativeExternalDisplay.setProjectionEnabled(isEnabled),

    addListener(listener) {
      const subscription = NativeExternalDisplay.onStatusChange(status =>
        listener(status as DisplayStatus),
      );
      return () => subscription.remove();
    },
  };
}
