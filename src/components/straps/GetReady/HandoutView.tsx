import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Presentation from 'lucide-react-native/icons/presentation';
import type { JSX } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useIsProjecting } from '../../../hooks/useIsProjecting';
import { useSchoolClass } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useDisplayStore, useRadioStore } from '../../../hooks/useStores';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { selectReadyStrapIds } from '../../../store/radioSelectors';
import { ScreenLayout } from '../../app/ScreenLayout';
import type { ButtonProps } from '../../ui/Button';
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
  const { isNarrow } = useBreakpoints();
  const { startAndOpenSession } = useSessionNavigation();
  const { name } = useSchoolClass(classId);
  const entries = useStudentStraps(classId);
  const readyStrapIds = useRadioStore(useShallow(selectReadyStrapIds));
  const hideNames = useDisplayStore(state => state.hideNames);
  const isProjecting = useIsProjecting();
  const nextGroupAction = useNextGroupAction(classId);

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
      subtitle={`${describeReadyCount(entries, readyStrapIds)} · the clock has not started`}
      onBack={navigation.goBack}
      actions={isNarrow ? actions.map(action => ({ ...action, icon: undefined })) : actions}
      showsToast
    >
      <BluetoothBanner />
      <HandoutGrid entries={entries} />
      <RotationNotice />
    </ScreenLayout>
  );
}
