import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveClass } from '../../../hooks/useLiveSession';
import { useRosterStore } from '../../../hooks/useStores';
import { OptionRow } from './OptionRow';

/** Hides or shows the running class's tiles, and closes its dialog. */
export function InitialsOptionRow(): JSX.Element {
  const { closeDialog } = useDialog();
  const { id: classId, hidesInitials } = useLiveClass();
  const updateClass = useRosterStore(state => state.updateClass);

  function handleToggle(): void {
    closeDialog();
    updateClass(classId, { hidesInitials: !hidesInitials });
  }

  return (
    <OptionRow
      description={hidesInitials ? 'The tiles will come back.' : 'The goal and zone mix will stay.'}
      label={hidesInitials ? 'Show initials' : 'Hide initials'}
      icon={hidesInitials ? Eye : EyeOff}
      onPress={handleToggle}
    />
  );
}
