import Cast from 'lucide-react-native/icons/cast';
import Presentation from 'lucide-react-native/icons/presentation';
import { useDialog } from '../../../hooks/useDialog';
import { useIsProjecting } from '../../../hooks/useIsProjecting';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import type { ButtonProps } from '../../ui/Button';
import { WallOptionsDialog } from './WallOptionsDialog';

/** The live board's button: it opens the wall board, or its options while a display shows it. */
export function useWallBoardAction(): ButtonProps {
  const { openDialog } = useDialog();
  const { openBoard } = useSessionNavigation();

  return useIsProjecting()
    ? {
        label: 'Projecting',
        icon: Cast,
        variant: 'accent',
        onPress: () => openDialog(<WallOptionsDialog />),
      }
    : { label: 'Wall board', icon: Presentation, onPress: () => openBoard('wall') };
}
