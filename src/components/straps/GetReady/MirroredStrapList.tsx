import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useWallStrapListModel } from '../../../hooks/useWallStrapListModel';
import { LongPressArea } from '../../session/WallBoard/LongPressArea';
import { useBackNavigationLock } from '../../session/WallBoard/useBackNavigationLock';
import { WallSurface } from '../../session/WallBoard/WallSurface';
import { ScreenBackground } from '../../ui/ScreenBackground';
import { WallStrapList } from '../WallStrapList';
import { StrapListControlsDialog } from './StrapListControlsDialog';

interface MirroredStrapListProps {
  classId: string;
}

/** Students see this view. It has no `ScreenFrame`, so no banner or toast can appear on it. */
export function MirroredStrapList({ classId }: MirroredStrapListProps): JSX.Element {
  const { openDialog } = useDialog();
  const model = useWallStrapListModel();
  useBackNavigationLock();

  return (
    <ScreenBackground>
      <LongPressArea
        purpose="controls"
        onLongPress={() => openDialog(<StrapListControlsDialog classId={classId} />)}
      >
        <WallSurface>{model && <WallStrapList model={model} />}</WallSurface>
      </LongPressArea>
    </ScreenBackground>
  );
}
