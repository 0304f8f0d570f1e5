import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import type { AlertType } from '../../../domain/session/alert';
import type { ZoneValues } from '../../../domain/zones';
import { useOpenAlertTypes } from '../../../hooks/useOpenAlerts';
import { useNoticeStore, useSessionStore } from '../../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { ALERT_ICONS } from '../AlertIcons';
import { describeAlert } from './describeAlert';
import { TileText } from './TileText';

interface AlertChipProps {
  student: Student;
  zoneNames: ZoneValues<string>;
  /** Shows the icon alone, since the text would cover the name. */
  isDense: boolean;
}

/** The student's most urgent open alert, if any. A tap acknowledges it. */
export const AlertChip = memo(function AlertChipView({
  student,
  zoneNames,
  isDense,
}: AlertChipProps): JSX.Element | null {
  const { colors } = useTheme();
  const acknowledgeAlerts = useSessionStore(state => state.acknowledgeAlerts);
  const showToast = useNoticeStore(state => state.showToast);
  const [type] = useOpenAlertTypes(student.id);
  if (type === undefined) {
    return null;
  }

  const description = describeAlert(type, zoneNames);
  const Icon = ALERT_ICONS[type];
  const [fill, color] =
    type === 'sustainedMax' ? [colors.accent, colors.panel] : [colors.panel, colors.accent];

  function acknowledgeAlert(alertType: AlertType): void {
    acknowledgeAlerts([{ studentId: student.id, type: alertType }]);
    if (isDense) {
      showToast(`${student.displayName}: ${description}`);
    }
  }

  return (
    <AppPressable
      aria-label={`Acknowledge ${description} for ${student.displayName}`}
      onPress={() => acknowledgeAlert(type)}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: fill, borderColor: color }]}>
        <Icon color={color} size={14} />
        {!isDense && <TileText text={description} variant="label" size={12} color={color} />}
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  // A real 44-point view, because `hitSlop` does not extend past the parent's bounds.
  touchTarget: {
    alignItems: 'flex-end',
    height: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    position: 'absolute',
    right: 0,
    top: 0,
  },
  chip: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.xs,
    height: 21,
    paddingHorizontal: 6,
  },
});
