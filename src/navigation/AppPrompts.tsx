import type { NavigationState } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { useDisplayOffer } from '../components/session/Projector/useDisplayOffer';
import { useResumePrompt } from '../components/session/ResumeDialog/useResumePrompt';
import { useDisplayStore } from '../hooks/useStores';
import { isStudentRoute } from './studentRoutes';

interface AppPromptsProps {
  state: NavigationState;
  children: ReactNode;
}

/** Opens the dialogs that belong to no screen. */
function AppPrompts({ state, children }: AppPromptsProps): ReactNode {
  const hidesNames = useDisplayStore(display => display.hidesNames);
  useResumePrompt();
  useDisplayOffer({ isPostponed: hidesNames && isStudentRoute(state.routes[state.index]?.name) });
  return children;
}

export function renderWithPrompts({ state, children }: AppPromptsProps): JSX.Element {
  return <AppPrompts state={state}>{children}</AppPrompts>;
}
