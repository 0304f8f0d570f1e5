import { useIsFocused } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { useDisplayStore } from '../hooks/useStores';
import { NameWarningScreen } from '../screens/NameWarningScreen';
import type { RootStackParamList } from '../types/navigation';
import { isStudentRoute } from './studentRoutes';

export interface NameGateProps {
  route: { name: keyof RootStackParamList };
  children: ReactNode;
}

/** After the mirrored wall board, mounts no other screen until the teacher has seen the warning. */
export function NameGate({ route, children }: NameGateProps): ReactNode {
  const hidesNames = useDisplayStore(state => state.hidesNames);
  const isFocused = useIsFocused();

  if (!hidesNames || isStudentRoute(route.name)) {
    return children;
  }
  const revealLabel = route.name === 'SessionSummary' ? 'Show summary' : 'Continue';
  return isFocused && <NameWarningScreen revealLabel={revealLabel} />;
}

export function renderGatedScreen({ route, children }: NameGateProps): JSX.Element {
  return <NameGate route={route}>{children}</NameGate>;
}
