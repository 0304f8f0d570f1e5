import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useLastSessionTotals } from '../../../hooks/queries/useLastSessionTotals';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsClassRunning } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { SPACING } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { GetReadyButton } from '../../straps/GetReadyButton';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';
import { ClassMenuDialog } from './ClassMenuDialog';
import { LastSessionResult } from './LastSessionResult';
import { PlanLink } from './PlanLink';

interface ClassCardProps {
  schoolClass: SchoolClass;
}

const NO_RESULT_TEXTS = {
  pending: 'Loading…',
  error: "Couldn't read the last lesson",
  success: 'No lessons yet',
};

export function ClassCard({ schoolClass }: ClassCardProps): JSX.Element {
  const { id: classId, name } = schoolClass;
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const { formatShortDate } = useFormatters();
  const { startAndOpenSession } = useSessionNavigation();
  const { data: totals, status } = useLastSessionTotals(classId);
  const studentCount = useRoster(classId).length;
  const isRunning = useIsClassRunning(classId);
  const startLabel = isRunning ? 'Open lesson' : 'Start lesson';

  const openDetail = (): void => navigation.navigate('ClassDetail', { classId });

  return (
    <Card style={styles.card}>
      <AppPressable onPress={openDetail} style={styles.summary}>
        <View style={styles.header}>
          <IconBadge icon={Users} />
          <View style={styles.title}>
            <AppText variant="subheading">
              {name} · {formatCount(studentCount, 'student')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {totals
                ? `Last lesson ${formatShortDate(totals.startedAt)}`
                : NO_RESULT_TEXTS[status]}
            </AppText>
          </View>
        </View>
        {totals && <LastSessionResult totals={totals} />}
      </AppPressable>
      <IconButton
        icon={EllipsisVertical}
        accessibilityLabel={`More for ${name}`}
        onPress={() => openDialog(<ClassMenuDialog schoolClass={schoolClass} />)}
        style={styles.menuButton}
      />
      <PlanLink schoolClass={schoolClass} />
      {studentCount > 0 ? (
        <View style={styles.actions}>
          <GetReadyButton schoolClass={schoolClass} style={styles.action} />
          <Button
            label={startLabel}
            accessibilityLabel={`${startLabel} for ${name}`}
            variant="accent"
            icon={Play}
            onPress={() => startAndOpenSession(classId, 'teacher')}
            style={styles.action}
          />
        </View>
      ) : (
        <Button
          label="Add students"
          accessibilityLabel={`Add students to ${name}`}
          variant="secondary"
          icon={UserPlus}
          onPress={openDetail}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.compact },
  summary: { flexGrow: 1, gap: SPACING.sm, justifyContent: 'space-between' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.compact,
    paddingRight: SPACING.xl,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  menuButton: { position: 'absolute', right: SPACING.sm, top: SPACING.md },
});
