import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function SessionSummaryScreen(): JSX.Element {
  return <ScreenLayout title="Lesson summary">{null}</ScreenLayout>;
}
