import Bell from 'lucide-react-native/icons/bell';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../domain/roster/student';
import { getOpenAlerts } from '../../domain/session/alertRules';
import type { ZoneValues } from '../../domain/zones';
import { useParticipant } from '../../hooks/useParticipant';
import { useSessionStore, useSettingsStore } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { AppPressable } from '../AppPressable';
import { describeAlert } from './describeAlert';
import { TileText } from './TileText';

interface AlertChipProps {
  student: Student;
  zoneNames: ZoneValues<string>;
  /** Shows the bell alone, since the text would cover the name. */
  isDense: boolean;
}

/** The student's newest open alert, if any. A tap acknowledges it. */
export const AlertChip = memo(function AlertChipView({
  student,
  zoneNames,
  isDense,
}: AlertChipProps): JSX.Element | null {
  const { colors } = useTheme();
  const alertsEnabled = useSettingsStore(state => state.settings.alertsEnabled);
  const acknowledgeAlerts = useSessionStore(state => state.acknowledgeAlerts);
  const type = useParticipant(
    student.id,
    ({ alerts }) => getOpenAlerts(alerts, alertsEnabled).pop()?.type,
  );
  if (type === undefined) {
    return null;
  }

  const description = describeAlert(type, zoneNames);
  return (
    <AppPressable
      aria-label={`Acknowledge ${description} for ${student.displayName}`}
      onPress={() => acknowledgeAlerts([{ studentId: student.id, type }])}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors.panel, borderColor: colors.accent }]}>
        <Bell color={colors.accent} size={14} />
        {!isDense && (
          <TileText text={description} variant="label" size={12} color={colors.accent} />
        )}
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
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    height: 21,
    paddingHorizontal: 6,
  },
});
