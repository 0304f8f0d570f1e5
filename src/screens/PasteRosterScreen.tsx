import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function PasteRosterScreen(): JSX.Element {
  return <ScreenLayout title="Paste list">{null}</ScreenLayout>;
}
