import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Ignores Android Back and the iOS swipe. Only a reset, as in `openBoard`, closes the screen. */
export function useBackNavigationLock(): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    }
  });
}
