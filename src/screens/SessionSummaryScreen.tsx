import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { DeleteSessionButton } from '../components/history/SessionSummary/DeleteSessionButton';
import { SessionSummary } from '../components/history/SessionSummary/SessionSummary';
import { ErrorState } from '../components/ui/ErrorState';
import { Skeleton } from '../components/ui/Skeleton';
import { useEndedSession } from '../hooks/queries/useSessionReport';
import { useSchoolClass } from '../hooks/useRoster';
import type { RootScreenProps } from '../types/navigation';

export function SessionSummaryScreen({
  navigation,
  route: { params: sessionRef },
}: RootScreenProps<'SessionSummary'>): JSX.Element {
  const schoolClass = useSchoolClass(sessionRef.classId);
  const { data: session, isPending, refetch } = useEndedSession(sessionRef);
  const title = `${schoolClass.name} lesson summary`;
  const doneAction = { label: 'Done', icon: Check, onPress: navigation.goBack };

  if (session) {
    return <SessionSummary title={title} session={session} doneAction={doneAction} />;
  }
  return (
    <ScreenLayout title={title} actions={[doneAction]} isScrollable>
      {isPending ? (
        <Skeleton rowCount={4} rowHeight={120} />
      ) : (
        <ErrorState
          title="Couldn't read this lesson"
          message="Your other lessons are not affected. Try again, or delete this one."
          onRetry={refetch}
        >
          <DeleteSessionButton sessionRef={sessionRef} className={schoolClass.name} />
        </ErrorState>
      )}
    </ScreenLayout>
  );
}
