import Play from 'lucide-react-native/icons/play';
import Presentation from 'lucide-react-native/icons/presentation';
import type { JSX } from 'react';
import { ClassPanes } from '../components/ClassDetail/ClassPanes';
import { describeRoster } from '../components/ClassDetail/describeClass';
import { LessonSetup } from '../components/ClassDetail/LessonSetup';
import { RosterCard } from '../components/ClassDetail/RosterCard';
import { ScreenLayout } from '../components/ScreenLayout';
import { findAssignedStrap } from '../domain/straps/strap';
import { useLessonNavigation } from '../hooks/useLessonNavigation';
import { useRoster, useSchoolClass } from '../hooks/useRoster';
import { useSessionStore, useStrapStore } from '../hooks/useStores';
import type { RootScreenProps } from '../types/navigation';

export function ClassDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ClassDetail'>): JSX.Element {
  const { classId } = route.params;
  const { startLesson } = useLessonNavigation();
  const schoolClass = useSchoolClass(classId);
  const roster = useRoster(classId);
  const isRunning = useSessionStore(state => state.session?.classId === classId);
  const strapCount = useStrapStore(
    state => roster.filter(student => findAssignedStrap(state, student.id)).length,
  );

  return (
    <ScreenLayout
      title={schoolClass.name}
      subtitle={describeRoster(roster.length, strapCount)}
      onBack={navigation.goBack}
      actions={[
        {
          label: isRunning ? 'Open wall board' : 'Start on wall board',
          icon: Presentation,
          variant: 'secondary',
          isDisabled: roster.length === 0,
          onPress: () => startLesson(classId, 'wall'),
        },
        {
          label: isRunning ? 'Open lesson' : 'Start lesson',
          icon: Play,
          isDisabled: roster.length === 0,
          onPress: () => startLesson(classId, 'teacher'),
        },
      ]}
    >
      <ClassPanes
        rosterPane={<RosterCard classId={classId} roster={roster} />}
        setupPane={
          <LessonSetup
            schoolClass={schoolClass}
            studentCount={roster.length}
            isRunning={isRunning}
          />
        }
      />
    </ScreenLayout>
  );
}
