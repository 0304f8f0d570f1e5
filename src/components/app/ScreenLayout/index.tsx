import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useTabBarInset } from '../../../hooks/useTabBarInset';
import { SPACING } from '../../../theme';
import { ScreenFrame } from '../ScreenFrame';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenLayoutProps extends TitleBarProps {
  /** When false, `children` fill the space between the title and the tab bar. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A titled screen. It spaces `children` vertically, and keeps them clear of the tab bar. */
export function ScreenLayout({
  isScrollable = false,
  children,
  ...titleBarProps
}: ScreenLayoutProps): JSX.Element {
  const { screenMargin } = useBreakpoints();
  const tabBarInset = useTabBarInset();
  const padding = { paddingBottom: tabBarInset + SPACING.md, paddingHorizontal: screenMargin };

  return (
    <ScreenFrame hasOwnToast={titleBarProps.showsToast}>
      <TitleBar {...titleBarProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollingContent, padding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, padding]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollingContent: { flexGrow: 1, gap: SPACING.md },
  fixedContent: { flex: 1, gap: SPACING.md },
});
