import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useEffect, useMemo, useState, type JSX } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupSessionsByMonth } from '../../../domain/results/termTotals';
import { loadNextPage } from '../../../hooks/queries/loadNextPage';
import { useSessionPages } from '../../../hooks/queries/useSessionPages';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { SPACING } from '../../../theme';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { NextPageButton } from '../NextPageButton';
import { SessionGroupHeader } from '../SessionGroupHeader';
import { SessionRow } from '../SessionRow';
import { SessionsErrorState } from '../SessionsErrorState';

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
  const { height: listHeight, onLayout } = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(Infinity);

  // `onEndReached` fires once per content height, and that call can come before a page is readable.
  useEffect(() => {
    if (contentHeight < listHeight) {
      loadNextPage(query);
    }
  }, [contentHeight, listHeight, query]);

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
      // Rows must not stretch the content, since its height decides whether another page is read.
      contentContainerStyle={sections.length === 0 && styles.emptyContent}
      renderSectionHeader={({ section }) => (
        <SessionGroupHeader title={formatMonth(section.month)} sessions={section.data} />
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SessionRow session={item} />
        </View>
      )}
      ItemSeparatorComponent={Divider}
      initialNumToRender={8}
      maxToRenderPerBatch={5}
      windowSize={5}
      onLayout={onLayout}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      onEndReached={() => loadNextPage(query)}
      ListEmptyComponent={
        <EmptyState
          icon={ChartColumn}
          title="No lessons for this class yet"
          message="Start one from the Classes tab."
        />
      }
      ListFooterComponent={
        <NextPageButton
          query={query}
          label="Show earlier lessons"
          errorMessage="Couldn't read the earlier lessons"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  padded: { padding: SPACING.md },
  row: { paddingHorizontal: SPACING.md },
});
