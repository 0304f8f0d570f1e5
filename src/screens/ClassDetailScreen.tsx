import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function ClassDetailScreen(): JSX.Element {
  return <ScreenLayout title="Class">{null}</ScreenLayout>;
}
