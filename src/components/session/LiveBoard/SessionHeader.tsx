import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { AlertCountButton } from './AlertCountButton';
import { AttendanceDialog } from './AttendanceDialog';
import { SegmentStatus } from './SegmentStatus';
import { SessionProgress } from './SessionProgress';

export function SessionHeader(): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const { fitsOneRow } = useBreakpoints();

  return (
    <Card variant="panel" style={[styles.panel, fitsOneRow && styles.oneRow]}>
      <View style={[styles.group, fitsOneRow && styles.segmentGroup]}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back to classes"
          color="onPanel"
          onPress={navigation.goBack}
          style={styles.backButton}
        />
        <SegmentStatus />
      </View>
      <View style={[styles.group, fitsOneRow && styles.progressGroup]}>
        <SessionProgress />
        <IconButton
          icon={UserCheck}
          accessibilityLabel="Attendance"
          color="onPanel"
          onPress={() => openDialog(<AttendanceDialog />)}
        />
        <AlertCountButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingHorizontal: SPACING.compact, paddingVertical: 10 },
  oneRow: { flexDirection: 'row', gap: SPACING.lg },
  group: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  segmentGroup: { flex: 6 },
  progressGroup: { flex: 5 },
  backButton: { marginHorizontal: -SPACING.sm },
});
