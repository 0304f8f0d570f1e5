import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function StudentHistoryScreen(): JSX.Element {
  return <ScreenLayout title="Student">{null}</ScreenLayout>;
}
