import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function StrapsScreen(): JSX.Element {
  return <ScreenLayout title="Straps">{null}</ScreenLayout>;
}
