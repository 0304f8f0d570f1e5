import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function PulseCheckScreen(): JSX.Element {
  return <ScreenLayout title="Pulse Check">{null}</ScreenLayout>;
}
