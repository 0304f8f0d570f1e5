import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SignalStrength } from '../../../domain/straps/signal';
import { useTheme } from '../../../theme';

interface SignalBarsProps {
  signal: SignalStrength | undefined;
}

const BAR_HEIGHTS = [6, 11, 16];
const FILLED_BAR_COUNTS = { weak: 1, good: 2, strong: 3 };

export function SignalBars({ signal }: SignalBarsProps): JSX.Element {
  const { colors } = useTheme();
  const filledCount = signal ? FILLED_BAR_COUNTS[signal] : 0;
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < filledCount ? colors.text : colors.border;
        return <View key={height} style={[styles.bar, { backgroundColor, height }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', flexDirection: 'row', gap: 2 },
  bar: { borderRadius: 2, width: 4 },
});
