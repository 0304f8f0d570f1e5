import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useTabBarInset } from '../../../hooks/useTabBarInset';
import { SPACING } from '../../../theme';

export interface ScreenContentProps {
  /** When false, `children` fill the space between the title and the tab bar. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Must be inside `ScreenFrame`, which sets the tab bar's inset to 0 while it shows a toast. */
export function ScreenContent({ isScrollable = false, children }: ScreenContentProps): JSX.Element {
  const { screenMargin } = useBreakpoints();
  const tabBarInset = useTabBarInset();
  const padding = { paddingBottom: tabBarInset + SPACING.md, paddingHorizontal: screenMargin };

  return isScrollable ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollingContent, padding]}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={[styles.fixedContent, padding]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  scrollingContent: { flexGrow: 1, gap: SPACING.md },
  fixedContent: { flex: 1, gap: SPACING.md },
});
