import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type JSX } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupSessionsByMonth } from '../../../domain/results/termTotals';
import { useSessionPages } from '../../../hooks/queries/useSessionPages';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { FieldError } from '../../ui/FieldError';
import { Skeleton } from '../../ui/Skeleton';
import { SessionGroupHeader } from '../SessionGroupHeader';
import { SessionsErrorState } from '../SessionsErrorState';
import { DeletableSessionRow } from './DeletableSessionRow';

interface SessionListProps {
  classId?: string;
}

export function SessionList({ classId }: SessionListProps): JSX.Element {
  const { formatMonth } = useFormatters();
  const query = useSessionPages(classId);
  const sections = useMemo(
    () =>
      groupSessionsByMonth(query.data ?? []).map(({ month, sessions }) => ({
        key: String(month),
        month,
        data: sessions,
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
    return <SessionsErrorState onRetry={query.refetch} />;
  }
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <SessionGroupHeader title={formatMonth(section.month)} sessions={section.data} />
      )}
      renderItem={({ item }) => <DeletableSessionRow session={item} />}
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
