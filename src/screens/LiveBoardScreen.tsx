import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function LiveBoardScreen(): JSX.Element {
  return <ScreenLayout title="Live board">{null}</ScreenLayout>;
}
