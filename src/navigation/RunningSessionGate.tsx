import type { JSX, ReactNode } from 'react';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { useRunningClassId } from '../hooks/useLiveSession';
import { NameGate, type NameGateProps } from './NameGate';

interface RunningSessionGateProps {
  children: ReactNode;
}

/** Mounts a session screen only while a session runs, which `useLiveSession` relies on. */
function RunningSessionGate({ children }: RunningSessionGateProps): ReactNode {
  const isRunning = useRunningClassId() !== undefined;
  return isRunning ? children : <ScreenBackground>{null}</ScreenBackground>;
}

/** A group's `screenLayout` replaces the navigator's, so this one repeats `NameGate`. */
export function renderSessionScreen({ route, children }: NameGateProps): JSX.Element {
  return (
    <NameGate route={route}>
      <RunningSessionGate>{children}</RunningSessionGate>
    </NameGate>
  );
}
