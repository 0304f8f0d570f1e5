import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  getWidthShare,
  type SessionTimeline,
  type SegmentResult,
} from '../../../domain/results/sessionTimeline';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { SPACING, useTheme } from '../../../theme';
import { clampNumber } from '../../../utils/math';
import { AppText } from '../../ui/AppText';
import { SegmentLabel } from './SegmentLabel';

interface SegmentResultsProps {
  timeline: SessionTimeline;
}

/** Widths in points, at the default text size. */
const MIN_LABEL_WIDTH = 80;
const MIN_NUMBER_WIDTH = 15;
const MIN_COLUMN_WIDTH = 150;

const MAX_COLUMN_COUNT = 5;

/** Labels each segment below the chart. If one is too narrow, all are numbered and listed instead. */
export function SegmentResults({ timeline }: SegmentResultsProps): JSX.Element {
  const { segments } = timeline;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredSize();
  const scaledWidth = width / fontScale;
  const getWidth = (segment: SegmentResult): number =>
    getWidthShare(segment, timeline) * scaledWidth;
  const isListed = segments.some(segment => getWidth(segment) < MIN_LABEL_WIDTH);
  const columnCount = clampNumber(Math.floor(scaledWidth / MIN_COLUMN_WIDTH), 1, MAX_COLUMN_COUNT);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View aria-hidden={isListed} style={styles.axis}>
        {segments.map(segment => (
          <View
            key={segment.segmentNumber}
            style={{ width: `${getWidthShare(segment, timeline) * 100}%` }}
          >
            <View style={[styles.line, { backgroundColor: colors.border }]} />
            {!isListed && <SegmentLabel name={segment.name} totals={segment.totals} />}
            {isListed && getWidth(segment) >= MIN_NUMBER_WIDTH && (
              <AppText variant="label" color="textSecondary">
                {segment.segmentNumber}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {isListed && (
        <View style={styles.list}>
          {segments.map(({ segmentNumber, name, totals }) => (
            <View
              key={segmentNumber}
              style={[styles.item, { width: `${Math.floor(100 / columnCount)}%` }]}
            >
              <SegmentLabel name={`${segmentNumber}. ${name}`} totals={totals} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  axis: { flexDirection: 'row' },
  line: { height: 2, marginBottom: SPACING.xs, marginRight: 3 },
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  item: { paddingRight: SPACING.sm },
});
