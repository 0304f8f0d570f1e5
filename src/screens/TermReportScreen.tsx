import type { JSX } from 'react';
import { ScreenLayout } from '../components/ScreenLayout';

export function TermReportScreen(): JSX.Element {
  return <ScreenLayout title="Term report">{null}</ScreenLayout>;
}
