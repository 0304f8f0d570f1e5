import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { DiscardDialog } from '../../ui/DiscardDialog';

/**
 * Asks before a screen closes while `hasUnsavedInput`. Returns a function that closes the screen
 * without the question, for use once the input is saved.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const [isLeaving, setIsLeaving] = useState(false);
  const leaveScreen = (): void => setIsLeaving(true);

  function handleDiscard(): void {
    onDiscard?.();
    leaveScreen();
  }

  usePreventRemove(hasUnsavedInput && !isLeaving, () =>
    openDialog(<DiscardDialog onDiscard={handleDiscard} />),
  );

  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  return leaveScreen;
}
