import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function WallBoardScreen(): JSX.Element {
  return <ScreenLayout title="Wall board">{null}</ScreenLayout>;
}
