import type { JSX } from 'react';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenContent, type ScreenContentProps } from './ScreenContent';
import { TitleBar, type TitleBarProps } from './TitleBar';

type ScreenLayoutProps = TitleBarProps & ScreenContentProps;

/** A titled screen. It spaces `children` vertically, and keeps them clear of the tab bar. */
export function ScreenLayout({
  isScrollable,
  children,
  ...titleBarProps
}: ScreenLayoutProps): JSX.Element {
  return (
    <ScreenFrame hasOwnToast={titleBarProps.showsToast}>
      <TitleBar {...titleBarProps} />
      <ScreenContent isScrollable={isScrollable}>{children}</ScreenContent>
    </ScreenFrame>
  );
}
