import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type JSX } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupLessonsByMonth } from '../../domain/reports/termTotals';
import { useLessonPages } from '../../hooks/queries/useLessonPages';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { FieldError } from '../FieldError';
import { LessonGroupHeader } from '../LessonGroupHeader';
import { LessonsErrorState } from '../LessonsErrorState';
import { Skeleton } from '../Skeleton';
import { DeletableLessonRow } from './DeletableLessonRow';

interface LessonListProps {
  classId?: string;
}

export function LessonList({ classId }: LessonListProps): JSX.Element {
  const { formatMonth } = useFormatters();
  const query = useLessonPages(classId);
  const sections = useMemo(
    () =>
      groupLessonsByMonth(query.data ?? []).map(({ month, lessons }) => ({
        key: String(month),
        month,
        data: lessons,
      })),
    [query.data],
  );

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  if (query.isPending) {
    return (
      <View style={styles.padded}>
        <Skeleton rowCount={6} rowHeight={56} />
      </View>
    );
  }
  if (query.isError && !query.isFetchNextPageError) {
    return <LessonsErrorState onRetry={query.refetch} />;
  }
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <LessonGroupHeader title={formatMonth(section.month)} lessons={section.data} />
      )}
      renderItem={({ item }) => <DeletableLessonRow lesson={item} />}
      ItemSeparatorComponent={Divider}
      onEndReached={handleEndReached}
      ListEmptyComponent={
        <EmptyState
          icon={ChartColumn}
          title="No lessons for this class yet"
          message="Start one from the Classes tab."
        />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.padded}>
            {query.isError && <FieldError>Couldn't read the earlier lessons</FieldError>}
            <Button
              label="Show earlier lessons"
              variant="secondary"
              isBusy={query.isFetching}
              onPress={query.fetchNextPage}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: SPACING.sm, padding: SPACING.md },
});
