import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getPlannedMinutes, MAX_SEGMENT_COUNT, type Segment } from '../../../domain/plans/plan';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

interface PlanSummaryProps {
  segments: Segment[];
  style?: StyleProp<ViewStyle>;
}

const HINTS = [
  {
    icon: Timer,
    text: 'Each segment counts down, and the next one starts by itself. After the last, the lesson runs until you end it.',
  },
  {
    icon: BellOff,
    text: 'A segment named “Rest” pauses low-effort alerts. Its minutes are still recorded.',
  },
];

export function PlanSummary({ segments, style }: PlanSummaryProps): JSX.Element {
  const { colors } = useTheme();
  const isFull = segments.length >= MAX_SEGMENT_COUNT;

  return (
    <Card variant="panel" style={[styles.card, style]}>
      <View>
        <AppText variant="display" color="accent">
          {segments.length > 0 ? `${getPlannedMinutes(segments)} min` : 'Untimed'}
        </AppText>
        <AppText color="onPanel">
          {isFull
            ? `Full: ${MAX_SEGMENT_COUNT} segments is the most`
            : `${segments.length} of ${MAX_SEGMENT_COUNT} segments used`}
        </AppText>
      </View>
      {HINTS.map(({ icon: Icon, text }) => (
        <View key={text} style={styles.hint}>
          <Icon color={colors.accent} size={18} />
          <AppText variant="caption" color="onPanelSecondary" style={styles.hintText}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  hint: { flexDirection: 'row', gap: SPACING.sm },
  hintText: { flex: 1 },
});
