import type { NavigationState } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { useDisplayOffer } from '../components/session/Projector/useDisplayOffer';
import { useResumePrompt } from '../components/session/ResumeDialog/useResumePrompt';
import { isStudentRoute } from './studentRoutes';

interface AppPromptsProps {
  state: NavigationState;
  children: ReactNode;
}

/** Opens the dialogs that belong to no screen. */
function AppPrompts({ state, children }: AppPromptsProps): ReactNode {
  useResumePrompt();
  useDisplayOffer({ isPostponed: isStudentRoute(state.routes[state.index]?.name) });
  return children;
}

export function renderWithPrompts({ state, children }: AppPromptsProps): JSX.Element {
  return <AppPrompts state={state}>{children}</AppPrompts>;
}
