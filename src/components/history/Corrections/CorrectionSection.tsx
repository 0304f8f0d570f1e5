import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionReport } from '../../../domain/results/sessionReport';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { MenuDialog } from '../../ui/MenuDialog';
import { CorrectionList } from './CorrectionList';
import { EndTimeDialog } from './EndTimeDialog';
import { LateEndNotice } from './LateEndNotice';
import { ReadingsDialog } from './ReadingsDialog';
import { useCanRecompute } from './useCanRecompute';

interface CorrectionSectionProps {
  report: SessionReport;
}

/** The heading of the students' table, with "Correct lesson" and the corrections so far. */
export function CorrectionSection({ report }: CorrectionSectionProps): JSX.Element {
  const { openDialog } = useDialog();
  const canRecompute = useCanRecompute(report.session);

  function openMenu(): void {
    const hasReadings = report.rows.some(row => row.sources.includes('strap'));
    const items = [
      {
        label: 'Change end time',
        icon: Clock,
        onPress: () => openDialog(<EndTimeDialog session={report.session} />),
      },
      {
        label: 'Swap readings',
        icon: ArrowLeftRight,
        isDisabled: !hasReadings,
        onPress: () => openDialog(<ReadingsDialog report={report} type="swap" />),
      },
      {
        label: 'Set readings aside',
        icon: HeartOff,
        isDisabled: !hasReadings,
        onPress: () => openDialog(<ReadingsDialog report={report} type="exclusion" />),
      },
    ];
    openDialog(
      <MenuDialog
        icon={Pencil}
        title="Correct this lesson"
        message="Nothing is deleted, and you can undo each correction. For attendance, tap a student."
        items={items}
      />,
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="subheading" role="heading">
          Students
        </AppText>
        <Button
          label="Correct lesson"
          variant="secondary"
          icon={Pencil}
          isDisabled={!canRecompute}
          onPress={openMenu}
        />
      </View>
      {canRecompute && <LateEndNotice session={report.session} />}
      <CorrectionList report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginVertical: -SPACING.xs },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
});
