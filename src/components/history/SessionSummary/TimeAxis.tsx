import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SessionTimeline } from '../../../domain/results/sessionTimeline';
import { formatTimer } from '../../../utils/format';
import { SECOND_MS } from '../../../utils/time';
import { AppText } from '../../ui/AppText';

interface TimeAxisProps {
  timeline: SessionTimeline;
  style?: StyleProp<ViewStyle>;
}

/** The session time at the start, the middle and the end of the chart above it. */
export function TimeAxis({ timeline, style }: TimeAxisProps): JSX.Element {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {[0, 0.5, 1].map(share => (
        <AppText key={share} variant="caption" color="textSecondary" size={12}>
          {formatTimer(Math.floor((share * timeline.endMs) / SECOND_MS))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
