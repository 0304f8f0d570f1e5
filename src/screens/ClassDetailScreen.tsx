import Play from 'lucide-react-native/icons/play';
import Presentation from 'lucide-react-native/icons/presentation';
import type { JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { ClassPanes } from '../components/classes/ClassDetail/ClassPanes';
import { describeRoster } from '../components/classes/ClassDetail/describeClass';
import { RosterCard } from '../components/classes/ClassDetail/RosterCard';
import { SessionSetup } from '../components/classes/ClassDetail/SessionSetup';
import { useGetReadyAction } from '../components/straps/GetReadyButton/useGetReadyAction';
import { findAssignedStrap } from '../domain/straps/strap';
import { useIsClassRunning } from '../hooks/useLiveSession';
import { useRoster, useSchoolClass } from '../hooks/useRoster';
import { useSessionNavigation } from '../hooks/useSessionNavigation';
import { useStrapStore } from '../hooks/useStores';
import type { RootScreenProps } from '../types/navigation';

export function ClassDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ClassDetail'>): JSX.Element {
  const { classId } = route.params;
  const { startAndOpenSession } = useSessionNavigation();
  const schoolClass = useSchoolClass(classId);
  const roster = useRoster(classId);
  const getReadyAction = useGetReadyAction(classId);
  const isRunning = useIsClassRunning(classId);
  const strapCount = useStrapStore(
    state => roster.filter(student => findAssignedStrap(state, student.id)).length,
  );

  return (
    <ScreenLayout
      title={schoolClass.name}
      subtitle={describeRoster(roster.length, strapCount)}
      onBack={navigation.goBack}
      actions={[
        ...(getReadyAction ? [getReadyAction] : []),
        {
          label: isRunning ? 'Open wall board' : 'Start on wall board',
          icon: Presentation,
          variant: 'secondary',
          isDisabled: roster.length === 0,
          onPress: () => startAndOpenSession(classId, 'wall'),
        },
        {
          label: isRunning ? 'Open lesson' : 'Start lesson',
          icon: Play,
          isDisabled: roster.length === 0,
          onPress: () => startAndOpenSession(classId, 'teacher'),
        },
      ]}
    >
      <ClassPanes
        rosterPane={<RosterCard classId={classId} roster={roster} />}
        setupPane={<SessionSetup schoolClass={schoolClass} isRunning={isRunning} />}
      />
    </ScreenLayout>
  );
}
