import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function LegalScreen(): JSX.Element {
  return <ScreenLayout title="Legal">{null}</ScreenLayout>;
}
