import { useIsFocused } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { useDisplayStore } from '../hooks/useStores';
import { NameWarningScreen } from '../screens/NameWarningScreen';
import type { RootStackParamList } from '../types/navigation';

export interface NameGateProps {
  route: { name: keyof RootStackParamList };
  children: ReactNode;
}

/** These screens have no name, bpm or alert while `hidesNames` is set. */
const STUDENT_ROUTE_NAMES: (keyof RootStackParamList)[] = ['GetReady', 'WallBoard'];

/** After the mirrored wall board, mounts no other screen until the teacher has seen the warning. */
export function NameGate({ route, children }: NameGateProps): ReactNode {
  const hidesNames = useDisplayStore(state => state.hidesNames);
  const isFocused = useIsFocused();

  if (!hidesNames || STUDENT_ROUTE_NAMES.includes(route.name)) {
    return children;
  }
  const revealLabel = route.name === 'SessionSummary' ? 'Show summary' : 'Continue';
  return isFocused && <NameWarningScreen revealLabel={revealLabel} />;
}

export function renderGatedScreen({ route, children }: NameGateProps): JSX.Element {
  return <NameGate route={route}>{children}</NameGate>;
}
