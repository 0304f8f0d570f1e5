import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SessionTimeline } from '../../../domain/results/sessionTimeline';
import { layOutCaptions } from '../../../reports/segmentCaptions';
import { MAX_FONT_SCALE, SPACING, useTheme } from '../../../theme';
import { SegmentLabel } from './SegmentLabel';

interface SegmentResultsProps {
  timeline: SessionTimeline;
  chartWidth: number;
}

/** In points, at the default text size. */
const MIN_CAPTION_WIDTH = 82;

/** A caption below each segment. One that would overlap its neighbour moves down a row. */
export function SegmentResults({ timeline, chartWidth }: SegmentResultsProps): JSX.Element {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minCaptionWidth = MIN_CAPTION_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={styles.rows}>
      {layOutCaptions(timeline, chartWidth, minCaptionWidth).map((captions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {captions.map(({ segment, marginLeft, width, lineOffset, lineWidth }) => (
            <View key={segment.startMs} style={{ marginLeft, width }}>
              <View style={{ marginLeft: lineOffset, width: lineWidth }}>
                <View style={[styles.line, { backgroundColor: colors.borderStrong }]} />
              </View>
              <SegmentLabel segment={segment} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  line: { height: 2, marginBottom: SPACING.xs, marginRight: 3, minWidth: 2 },
});
