import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import type { AlertType } from '../../../domain/session/alert';
import { useSessionStore } from '../../../hooks/useStores';
import { SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { ALERT_ICONS } from '../AlertIcons';
import { TILE_GAP, type TileMetrics } from './tileMetrics';
import { TileText } from './TileText';

interface AlertChipProps {
  student: Student;
  type: AlertType;
  description: string;
  metrics: TileMetrics;
  /** When false, a tap reaches the tile below. */
  isPressable: boolean;
}

const CHIP_INSET = 3;

/** Spans the bottom of a tile, and takes no tap above its visible edge. A tap acknowledges the alert. */
export const AlertChip = memo(function AlertChipView({
  student,
  type,
  description,
  metrics,
  isPressable,
}: AlertChipProps): JSX.Element {
  const { colors } = useTheme();
  const acknowledgeAlerts = useSessionStore(state => state.acknowledgeAlerts);
  const Icon = ALERT_ICONS[type];
  const [fill, color] =
    type === 'sustainedMax' ? [colors.accent, colors.onAccent] : [colors.panel, colors.accent];

  return (
    <AppPressable
      aria-label={`Acknowledge ${description} for ${student.displayName}`}
      onPress={() => acknowledgeAlerts([{ studentId: student.id, type }])}
      style={[styles.touchTarget, !isPressable && styles.inert, { height: metrics.chipHeight }]}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: fill,
            borderColor: colors.tileBorder,
            borderRadius: metrics.radius - CHIP_INSET,
          },
        ]}
      >
        {!metrics.isDense && <Icon color={color} size={metrics.chipTextSize + 2} />}
        <TileText text={description} variant="label" size={metrics.chipTextSize} color={color} />
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  touchTarget: {
    bottom: TILE_GAP / 2,
    left: TILE_GAP / 2,
    paddingBottom: CHIP_INSET,
    paddingHorizontal: CHIP_INSET,
    position: 'absolute',
    right: TILE_GAP / 2,
  },
  inert: { pointerEvents: 'none' },
  chip: {
    alignItems: 'center',
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
  },
});
