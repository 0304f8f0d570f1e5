import { useDisplayOffer } from '../components/session/Projector/useDisplayOffer';
import { useResumePrompt } from '../components/session/ResumeDialog/useResumePrompt';

/** Opens the dialogs that belong to no screen. */
export function AppPrompts(): null {
  useResumePrompt();
  useDisplayOffer();
  return null;
}
