/** Selects what an external display shows. Each scene receives a model without names, bpm or alerts. */
export function ProjectorScreen(): JSX.Element {
  const isRunning = useRunningClassId() !== undefined;
  const remainingSeconds = usePulseCountdownStore(state => state.remainingSeconds);

  if (remainingSeconds !== null) {
    return <PulseScene remainingSeconds={remainingSeconds} />;
  }
  if (isRunning) {
    return <SessionScene />;
  }
  return <IdleScene />;
}

function SessionScene(): JSX.Element {
  return <WallBoard {...useWallBoardModel()} />;
}
