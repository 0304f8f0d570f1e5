import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function SettingsScreen(): JSX.Element {
  return <ScreenLayout title="Settings">{null}</ScreenLayout>;
}
