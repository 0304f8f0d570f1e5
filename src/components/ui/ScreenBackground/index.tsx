import { useId, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme';

interface ScreenBackgroundProps {
  /** Lets the content extend below the home indicator. The content must then add its own inset. */
  ignoresBottomInset?: boolean;
  children: ReactNode;
}

/** Fills the window with the gradient, and keeps `children` inside the safe area. */
export function ScreenBackground({
  ignoresBottomInset = false,
  children,
}: ScreenBackgroundProps): JSX.Element {
  const { colors } = useTheme();
  // On iPadOS 26 and later, the window controls cover a top corner of the plain safe area.
  const insets = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  const gradientId = useId();
  const safeAreaStyle = {
    paddingBottom: ignoresBottomInset ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.backgroundMiddle }]}>
      {/* react-native-svg caches a shape with a percentage size, which a rotation makes stale. */}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.backgroundTop} />
            <Stop offset="0.3" stopColor={colors.backgroundMiddle} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.fill, safeAreaStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
