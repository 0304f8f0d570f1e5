import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveClass, useLiveSession, useRunningClassId } from '../../../hooks/useLiveSession';
import { useOpenAlertCount } from '../../../hooks/useOpenAlerts';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { SPACING, useTheme } from '../../../theme';
import { formatCount, formatDuration } from '../../../utils/format';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

/** Leads from the tabs back to the running session. Renders nothing without one. */
export function RunningSessionBar(): JSX.Element | null {
  const isRunning = useRunningClassId() !== undefined;
  const isFocused = useIsFocused();
  return isRunning && isFocused ? <SessionLink /> : null;
}

function SessionLink(): JSX.Element {
  const { colors } = useTheme();
  const { openBoard } = useSessionNavigation();
  const { name } = useLiveClass();
  const duration = useLiveSession(session => formatDuration(session.elapsedMs));
  const alertCount = useOpenAlertCount();

  return (
    <AppPressable onPress={() => openBoard('teacher')}>
      <Card variant="panel" style={styles.bar}>
        <HeartPulse color={colors.accent} size={24} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="onPanel" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="onPanelSecondary" numberOfLines={1}>
            {alertCount > 0
              ? `${duration} · ${formatCount(alertCount, 'alert')}`
              : `Running for ${duration}`}
          </AppText>
        </View>
        <AppText variant="captionStrong" color="accent">
          Back to lesson
        </AppText>
        <ChevronRight color={colors.accent} size={20} />
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flex: 1, marginLeft: SPACING.xs },
});
