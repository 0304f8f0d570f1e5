import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { OverlayToast } from '../../app/Toast/OverlayToast';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { AlertCountButton } from './AlertCountButton';
import { AttendanceDialog } from './AttendanceDialog';
import { SegmentDetailRow } from './SegmentDetailRow';
import { SegmentStatus } from './SegmentStatus';
import { SessionProgress } from './SessionProgress';

export function SessionHeader(): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const { isNarrow, fitsOneRow } = useBreakpoints();

  return (
    <Card variant="panel" style={styles.panel}>
      <View style={fitsOneRow ? styles.oneRow : styles.twoRows}>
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
          <View style={styles.toastArea}>
            <SessionProgress />
            <OverlayToast />
          </View>
          <IconButton
            icon={UserCheck}
            accessibilityLabel="Attendance"
            color="onPanel"
            onPress={() => openDialog(<AttendanceDialog />)}
          />
          <AlertCountButton />
        </View>
      </View>
      {isNarrow && <SegmentDetailRow />}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingHorizontal: SPACING.compact, paddingVertical: 10 },
  oneRow: { flexDirection: 'row', gap: SPACING.md },
  twoRows: { gap: SPACING.sm },
  group: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  segmentGroup: { flex: 4 },
  progressGroup: { flex: 3 },
  toastArea: { alignSelf: 'stretch', flex: 1, flexDirection: 'row' },
  backButton: { marginHorizontal: -SPACING.sm },
});
