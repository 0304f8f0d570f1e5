import type { JSX } from 'react';
import { IdleScene } from '../components/session/Projector/IdleScene';
import { PulseScene } from '../components/session/Projector/PulseScene';
import { useWallBoardModel } from '../components/session/WallBoard/useWallBoardModel';
import { WallBoard } from '../components/session/WallBoard/WallBoard';
import { WallStrapList } from '../components/straps/WallStrapList';
import { useRunningClassId } from '../hooks/useLiveSession';
import { usePulseCountdownStore } from '../hooks/useStores';
import { useWallStrapListModel } from '../hooks/useWallStrapListModel';

/** Selects what an external display shows. Each scene receives a model without names, bpm or alerts. */
export function ProjectorScreen(): JSX.Element {
  const isRunning = useRunningClassId() !== undefined;
  const remainingSeconds = usePulseCountdownStore(state => state.remainingSeconds);

  const strapListModel = useWallStrapListModel();

  if (remainingSeconds !== null) {
    return <PulseScene remainingSeconds={remainingSeconds} />;
  }
  if (isRunning) {
    return <SessionScene />;
  }
  return strapListModel ? <WallStrapList model={strapListModel} /> : <IdleScene />;
}

function SessionScene(): JSX.Element {
  return <WallBoard {...useWallBoardModel()} />;
}
