import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function HistoryScreen(): JSX.Element {
  return <ScreenLayout title="History">{null}</ScreenLayout>;
}
