import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type ColorName } from '../../../theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** May exceed `max`. The bar is then full. */
  value: number;
  max: number;
  height: number;
  color?: ColorName;
}

/** A gold bar, for use on a navy panel. */
export function ProgressBar({
  accessibilityLabel,
  value,
  max,
  height,
  color = 'accent',
}: ProgressBarProps): JSX.Element {
  const { colors } = useTheme();
  const clampedValue = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={[styles.track, { backgroundColor: colors.panelTrack, height }]}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: colors[color], width: `${(clampedValue / max) * 100}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { borderRadius: RADII.pill, height: '100%' },
});
