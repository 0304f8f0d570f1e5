import Info from 'lucide-react-native/icons/info';
import type { JSX } from 'react';
import { useSessionStore } from '../../hooks/useStores';
import { InlineNotice } from '../InlineNotice';

/** Renders nothing unless a lesson is running. */
export function LessonNotice(): JSX.Element | null {
  const isLessonRunning = useSessionStore(state => state.session !== null);
  if (!isLessonRunning) {
    return null;
  }
  return (
    <InlineNotice
      icon={Info}
      text="A lesson is running, so straps that aren't part of it may show no reading."
    />
  );
}
