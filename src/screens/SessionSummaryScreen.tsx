import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { ErrorState } from '../components/ErrorState';
import { ScreenLayout } from '../components/ScreenLayout';
import { DeleteLessonButton } from '../components/SessionSummary/DeleteLessonButton';
import { LessonSummary } from '../components/SessionSummary/LessonSummary';
import { Skeleton } from '../components/Skeleton';
import { useRecording } from '../hooks/queries/useRecording';
import { useSchoolClass } from '../hooks/useRoster';
import type { RootScreenProps } from '../types/navigation';

export function SessionSummaryScreen({
  navigation,
  route: { params: sessionRef },
}: RootScreenProps<'SessionSummary'>): JSX.Element {
  const schoolClass = useSchoolClass(sessionRef.classId);
  const { data: recording, status, refetch } = useRecording(sessionRef);
  const title = `${schoolClass.name} lesson summary`;
  const doneAction = { label: 'Done', icon: Check, onPress: navigation.goBack };

  if (status === 'success') {
    return <LessonSummary title={title} recording={recording} doneAction={doneAction} />;
  }
  return (
    <ScreenLayout title={title} actions={[doneAction]} isScrollable>
      {status === 'pending' ? (
        <Skeleton rowCount={4} rowHeight={120} />
      ) : (
        <ErrorState
          title="Couldn't read this lesson"
          message="Your other lessons are not affected. Try again, or delete this one."
          onRetry={refetch}
        >
          <DeleteLessonButton sessionRef={sessionRef} className={schoolClass.name} />
        </ErrorState>
      )}
    </ScreenLayout>
  );
}
