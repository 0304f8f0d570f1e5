import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function LessonPlanScreen(): JSX.Element {
  return <ScreenLayout title="Lesson plan">{null}</ScreenLayout>;
}
