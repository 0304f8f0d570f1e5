import type { JSX } from 'react';
import { LongPressArea } from '../components/session/WallBoard/LongPressArea';
import { useBackNavigationLock } from '../components/session/WallBoard/useBackNavigationLock';
import { useTeacherControls } from '../components/session/WallBoard/useTeacherControls';
import { useWallBoardModel } from '../components/session/WallBoard/useWallBoardModel';
import { WallBoard } from '../components/session/WallBoard/WallBoard';
import { WallSurface } from '../components/session/WallBoard/WallSurface';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { hasExpiringHold } from '../domain/session/observation';
import { useLiveSession } from '../hooks/useLiveSession';

/** Students see this screen. It has no `ScreenFrame`, so no banner or toast can appear on it. */
export function WallBoardScreen(): JSX.Element {
  const openTeacherControls = useTeacherControls();
  const model = useWallBoardModel();
  const offersRenewal = useLiveSession(hasExpiringHold);
  useBackNavigationLock();

  const defaultPurpose = model.slices.some(({ zone }) => zone !== null) ? 'controls' : 'rating';

  return (
    <ScreenBackground>
      <LongPressArea
        purpose={offersRenewal ? 'renewal' : defaultPurpose}
        onLongPress={openTeacherControls}
      >
        <WallSurface>
          <WallBoard {...model} />
        </WallSurface>
      </LongPressArea>
    </ScreenBackground>
  );
}
