import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../../theme';

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** The look of a switch. The native one would take taps that bypass the double-tap guard. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.onTrack,
        { backgroundColor: isOn ? colors.success : colors.borderStrong },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, padding: 3, width: 52 },
  onTrack: { alignItems: 'flex-end' },
  thumb: { borderRadius: RADII.pill, height: 24, width: 24 },
});
