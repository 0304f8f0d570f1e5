import type { JSX, ReactNode } from 'react';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { useRunningClassId } from '../hooks/useLiveSession';

interface RunningSessionGateProps {
  children: ReactNode;
}

/** Unmounts a session screen as soon as the session ends, which `useLiveSession` relies on. */
function RunningSessionGate({ children }: RunningSessionGateProps): ReactNode {
  const isRunning = useRunningClassId() !== undefined;
  return isRunning ? children : <ScreenBackground>{null}</ScreenBackground>;
}

export function renderSessionScreen({ children }: RunningSessionGateProps): JSX.Element {
  return <RunningSessionGate>{children}</RunningSessionGate>;
}
