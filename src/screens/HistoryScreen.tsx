import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useState, type JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { HistoryPanes } from '../components/history/History/HistoryPanes';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { useSessionPages } from '../hooks/queries/useSessionPages';
import { useRosterStore } from '../hooks/useStores';

export function HistoryScreen(): JSX.Element {
  const navigation = useNavigation();
  const [selectedClassId, setSelectedClassId] = useState<string>();
  // The filter returns to all classes when the selected class is deleted.
  const classId = useRosterStore(
    state => state.classes.find(({ id }) => id === selectedClassId)?.id,
  );
  const hasNoSessions = useSessionPages().data?.length === 0;

  if (hasNoSessions) {
    return (
      <ScreenLayout title="History" isScrollable>
        <EmptyState
          icon={ChartColumn}
          title="Lessons you finish appear here"
          message="Each one keeps every student's zone time and MVPA minutes, ready to export."
        >
          <Button
            label="Go to Classes"
            onPress={() => navigation.navigate('Tabs', { screen: 'Classes' })}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title="History"
      subtitle="Open a lesson or a student"
      actions={[
        {
          label: 'Term report',
          icon: FileChartColumn,
          onPress: () => navigation.navigate('TermReport', { classId }),
        },
      ]}
    >
      <HistoryPanes classId={classId} onSelectClass={setSelectedClassId} />
    </ScreenLayout>
  );
}
