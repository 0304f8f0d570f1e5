import type { JSX, ReactNode } from 'react';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { useSessionStore } from '../hooks/useStores';

interface RunningSessionGateProps {
  children: ReactNode;
}

/** Unmounts a session screen as soon as the session ends, which `useLiveSession` relies on. */
function RunningSessionGate({ children }: RunningSessionGateProps): ReactNode {
  const isRunning = useSessionStore(state => state.session !== null);
  return isRunning ? children : <ScreenBackground>{null}</ScreenBackground>;
}

export function renderSessionScreen({ children }: RunningSessionGateProps): JSX.Element {
  return <RunningSessionGate>{children}</RunningSessionGate>;
}
