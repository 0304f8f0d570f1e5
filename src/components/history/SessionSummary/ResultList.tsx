import type { JSX, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  hasMinutes,
  type SessionReport,
  type StudentRow,
} from '../../../domain/results/sessionReport';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { describeMeasuredCount } from '../../../reports/sessionText';
import { RADII, SPACING, useTheme } from '../../../theme';
import { ResultHeader } from './ResultHeader';
import { ResultRow } from './ResultRow';
import { StudentResultRow } from './StudentResultRow';

interface ResultListProps {
  report: SessionReport;
  /** `header` and `footer` scroll with the table. */
  header: ReactNode;
  footer: ReactNode;
}

/** What a tablet in landscape shows below the chart. The other rows follow the first frame. */
const INITIAL_ITEM_COUNT = 6;
/** A larger batch delays the chart, which loads meanwhile. */
const BATCH_ITEM_COUNT = 5;

/** The table of minutes per zone: the whole class, then each student. */
export function ResultList({ report, header, footer }: ResultListProps): JSX.Element {
  const { rows, totals, zoneNames } = report;
  const { colors } = useTheme();
  const { screenMargin } = useBreakpoints();
  // A virtualized list has no view around its items, so each item draws its part of the card.
  const itemStyle = [styles.item, { backgroundColor: colors.card, borderColor: colors.divider }];

  function renderClassTotals(): JSX.Element {
    return (
      <ResultRow
        name="Whole class"
        times={rows.some(hasMinutes) ? totals : null}
        availableSeconds={totals.ownSeconds}
        sourceLabels={
          totals.measuredCount < totals.presentCount ? [describeMeasuredCount(totals)] : []
        }
        zoneNames={zoneNames}
      />
    );
  }

  return (
    <SectionList<StudentRow | 'totals'>
      sections={[{ data: ['totals', ...rows] }]}
      keyExtractor={item => (item === 'totals' ? item : item.studentId)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={() => (
        <View style={[itemStyle, styles.firstItem]}>
          <ResultHeader zoneNames={zoneNames} />
        </View>
      )}
      renderItem={({ item, index }) => (
        <View style={[itemStyle, index === rows.length && styles.lastItem]}>
          {item === 'totals' ? (
            renderClassTotals()
          ) : (
            <StudentResultRow report={report} row={item} />
          )}
        </View>
      )}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      initialNumToRender={INITIAL_ITEM_COUNT}
      maxToRenderPerBatch={BATCH_ITEM_COUNT}
      stickySectionHeadersEnabled
      contentContainerStyle={{ paddingHorizontal: screenMargin }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  item: { borderTopWidth: 0, borderWidth: 1 },
  firstItem: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg, borderTopWidth: 1 },
  lastItem: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  footer: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
