import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsBackupDue } from '../../../hooks/queries/useIsBackupDue';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { useBackupStore, useStrapStore } from '../../../hooks/useStores';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { TextButton } from '../../ui/TextButton';
import { describeLastBackup } from './backupText';
import { useBackupDialogs } from './useBackupDialogs';

/** The next step after a restore, or the reminder to back up. Most of the time it renders nothing. */
export function BackupNotice(): JSX.Element | null {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { openBackup } = useBackupDialogs();
  const isDue = useIsBackupDue();
  const showsRestoreNotice = useBackupStore(state => state.showsRestoreNotice);
  const lastBackupAt = useBackupStore(state => state.status.lastBackupAt);
  const hasStraps = useStrapStore(state => state.straps.length > 0);

  if (showsRestoreNotice && hasStraps) {
    return (
      <NoticeCard
        icon={CircleCheck}
        title="Backup restored"
        message="On a new device, wake your straps and open Straps. Use Match on any that isn't recognised."
        action={{
          label: 'Open Straps',
          onPress: () => navigation.navigate('Tabs', { screen: 'Straps' }),
        }}
      />
    );
  }
  if (showsRestoreNotice) {
    return (
      <NoticeCard
        icon={CircleCheck}
        title="Backup restored"
        message="Your next backups use the same recovery code."
      />
    );
  }
  return isDue ? (
    <NoticeCard
      icon={FileLock}
      title="Time for a backup"
      message={`${describeLastBackup(lastBackupAt, formatters)}. A backup keeps your lessons if this device is lost or wiped.`}
      action={{ label: 'Back up now', onPress: openBackup }}
    />
  ) : null;
}

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

function NoticeCard({ icon: Icon, title, message, action }: NoticeCardProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const dismissNotice = useBackupStore(state => state.dismissNotice);
  const actionButton = action && <TextButton {...action} />;

  return (
    <Card style={styles.card}>
      <Icon color={colors.text} size={22} />
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {isNarrow && action && <View style={styles.stackedAction}>{actionButton}</View>}
      </View>
      {!isNarrow && actionButton}
      <IconButton
        icon={X}
        accessibilityLabel="Dismiss"
        color="textSecondary"
        onPress={dismissNotice}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.compact,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.compact,
  },
  text: { flex: 1 },
  // Cancels the button's padding, so that its label lines up with the text.
  stackedAction: { alignSelf: 'flex-start', marginBottom: -SPACING.sm, marginLeft: -SPACING.sm },
});
