import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import type { KeepAwake } from './KeepAwake';

export function createNativeKeepAwake(): KeepAwake {
  let isActivated = false;

  // On Android the flag belongs to the activity, which a swipe in Recents destroys mid-session.
  AppState.addEventListener('change', status => {
    if (status === 'active' && isActivated) {
      activateKeepAwake();
    }
  });

  return {
    setEnabled(isEnabled) {
      isActivated = isEnabled;
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
