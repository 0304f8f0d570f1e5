import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import type { StudentAlert } from '../../../domain/session/openAlerts';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useParticipantStudents } from '../../../hooks/useParticipant';
import { useSessionStore } from '../../../hooks/useStores';
import { RADII, SPACING, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ALERT_ICONS } from '../AlertIcons';
import { describeAlert, describeAlertType } from './describeAlert';

interface AlertRowProps {
  /** One alert, or a group of one type. */
  alerts: StudentAlert[];
  /** For a dialog whose title is the student's name. */
  hidesName?: boolean;
}

const MAX_NAME_COUNT = 8;

export function AlertRow({ alerts, hidesName = false }: AlertRowProps): JSX.Element | null {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const { zoneNames } = useLiveClass();
  const nowMs = useLiveSession(session => session.elapsedMs);
  const acknowledgeAlerts = useSessionStore(state => state.acknowledgeAlerts);
  const names = formatNames(
    useParticipantStudents().filter(({ id }) => alerts.some(({ studentId }) => studentId === id)),
  );
  const [alert] = alerts;

  if (alert === undefined) {
    return null;
  }
  const isGroup = alerts.length > 1;
  const subject = isGroup ? formatCount(alerts.length, 'student') : names;
  const description = isGroup
    ? describeAlertType(alert.type, zoneNames)
    : describeAlert(alert, nowMs, zoneNames);
  const Icon = ALERT_ICONS[alert.type];
  const action = {
    accessibilityLabel: `Acknowledge ${description} for ${subject}`,
    onPress: () => acknowledgeAlerts(alerts),
  };

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: alert.type === 'sustainedMax' ? colors.dangerSoft : colors.muted },
      ]}
    >
      <Icon color={colors.text} size={20} />
      <View style={styles.text}>
        {!hidesName && <AppText variant="bodyStrong">{subject}</AppText>}
        <AppText variant={hidesName ? 'bodyStrong' : 'caption'}>{description}</AppText>
        {isGroup && (
          <AppText variant="caption" color="textSecondary">
            {names}
          </AppText>
        )}
      </View>
      {isNarrow ? (
        <IconButton icon={Check} {...action} />
      ) : (
        <Button label="Acknowledge" variant="secondary" icon={Check} isCompact {...action} />
      )}
    </View>
  );
}

/** "Ana Ruiz, Leo Park and 22 more" */
function formatNames(students: Student[]): string {
  const names = students.slice(0, MAX_NAME_COUNT).map(({ displayName }) => displayName);
  const omittedCount = students.length - names.length;
  return omittedCount > 0 ? `${names.join(', ')} and ${omittedCount} more` : names.join(', ');
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: SPACING.compact,
    padding: SPACING.sm,
    paddingLeft: SPACING.compact,
  },
  text: { flex: 1 },
});
