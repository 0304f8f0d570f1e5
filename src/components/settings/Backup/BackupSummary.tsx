import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Manifest } from '../../../domain/backup/archiveFormat';
import { useServices } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme';
import { createFormatters } from '../../../utils/formatters';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { describeCounts } from './backupText';

interface BackupSummaryProps {
  manifest: Manifest;
}

/** The date of a backup, and what it holds. */
export function BackupSummary({
  manifest: { createdAt, counts },
}: BackupSummaryProps): JSX.Element {
  const { locale } = useServices();
  // `useFormatters` needs the stores, which a failed start-up lacks.
  const { formatDate, formatTime } = useMemo(() => createFormatters(locale), [locale]);
  const dateText = `${formatDate(createdAt)}, ${formatTime(createdAt)}`;
  const countByLabel = {
    Classes: counts.classCount,
    Students: counts.studentCount,
    Lessons: counts.sessionCount,
    Straps: counts.strapCount,
  };

  return (
    <Card
      accessible
      role="group"
      aria-label={`${dateText}: ${describeCounts(counts)}`}
      variant="panel"
      style={styles.panel}
    >
      <AppText variant="bodyStrong" color="accent" align="center">
        {dateText}
      </AppText>
      <View style={styles.counts}>
        {Object.entries(countByLabel).map(([label, count]) => (
          <View key={label}>
            <AppText variant="heading" color="onPanel" align="center">
              {count}
            </AppText>
            <AppText variant="label" color="onPanelSecondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-around',
  },
});
