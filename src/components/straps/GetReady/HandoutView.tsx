import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import Presentation from 'lucide-react-native/icons/presentation';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useIsProjecting } from '../../../hooks/useIsProjecting';
import { useSchoolClass } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useDisplayStore, useRadioStore } from '../../../hooks/useStores';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { selectReadyStrapIds } from '../../../store/radioSelectors';
import { SPACING } from '../../../theme';
import { ScreenLayout } from '../../app/ScreenLayout';
import type { ButtonProps } from '../../ui/Button';
import { InlineNotice } from '../../ui/InlineNotice';
import { BluetoothBanner } from '../BluetoothBanner';
import { RotationNotice } from '../RotationNotice';
import { describeReadyCount } from './describeHandout';
import { HandoutGrid } from './HandoutGrid';
import { useNextGroupAction } from './useNextGroupAction';

interface HandoutViewProps {
  classId: string;
}

/** The teacher's side of Get ready. */
export function HandoutView({ classId }: HandoutViewProps): JSX.Element {
  const navigation = useNavigation();
  const { isWide, isShort } = useBreakpoints();
  const { startAndOpenSession } = useSessionNavigation();
  const { name } = useSchoolClass(classId);
  const entries = useStudentStraps(classId);
  const readyStrapIds = useRadioStore(useShallow(selectReadyStrapIds));
  const hideNames = useDisplayStore(state => state.hideNames);
  const isProjecting = useIsProjecting();
  const nextGroupAction = useNextGroupAction(classId);

  // A line that wraps only for some counts would move the tiles.
  const clockText = isWide ? ' · the clock has not started' : '\nThe clock has not started';
  const mirrorAction: ButtonProps = {
    label: 'Show on wall',
    icon: Presentation,
    variant: 'secondary',
    onPress: hideNames,
  };
  const actions: ButtonProps[] = [
    ...(isProjecting ? [] : [mirrorAction]),
    nextGroupAction,
    { label: 'Start lesson', icon: Play, onPress: () => startAndOpenSession(classId, 'teacher') },
  ];

  return (
    <ScreenLayout
      title={`${name}: get ready`}
      subtitle={`${describeReadyCount(entries, readyStrapIds)}${clockText}`}
      onBack={navigation.goBack}
      actions={isWide ? actions : actions.map(action => ({ ...action, icon: undefined }))}
      showsToast
    >
      <BluetoothBanner />
      <HandoutGrid entries={entries} />
      {!isShort && (
        <View style={styles.notices}>
          <InlineNotice icon={Pointer} text="Tap a student for attendance or their strap." />
          <RotationNotice />
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notices: { columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap' },
});
