import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { SessionTimeline } from '../../../domain/results/sessionTimeline';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { canFitCaptions, layOutCaptions, LEADER_HEIGHT } from '../../../reports/segmentCaptions';
import { MAX_FONT_SCALE, SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { SegmentLabel } from './SegmentLabel';

interface SegmentResultsProps {
  timeline: SessionTimeline;
  chartWidth: number;
}

const MIN_COLUMN_WIDTH = 150;

/** A caption below each segment. With too many for one row, they are numbered and listed instead. */
export function SegmentResults({ timeline, chartWidth }: SegmentResultsProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isListed = !canFitCaptions(timeline, chartWidth, fontScale);
  const captions = layOutCaptions(timeline, chartWidth, fontScale);
  const columnCount = Math.max(Math.floor(chartWidth / fontScale / MIN_COLUMN_WIDTH), 1);

  return (
    <View style={styles.container}>
      <Svg aria-hidden width={chartWidth} height={LEADER_HEIGHT}>
        <Path
          d={captions.map(caption => caption.leaderPath).join('')}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={1.5}
        />
      </Svg>
      <View aria-hidden={isListed} style={styles.captions}>
        {captions.map(({ segment, width }) => (
          <View key={segment.startMs} style={{ width }}>
            {isListed ? (
              <AppText variant="label" color="textSecondary" numberOfLines={1}>
                {segment.segmentNumber}
              </AppText>
            ) : (
              <SegmentLabel segment={segment} timeline={timeline} isStacked={isNarrow} />
            )}
          </View>
        ))}
      </View>
      {isListed && (
        <View style={styles.list}>
          {timeline.segments.map(segment => (
            <View key={segment.startMs} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
              <SegmentLabel segment={segment} timeline={timeline} isNumbered />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, marginTop: -SPACING.xs },
  captions: { flexDirection: 'row' },
  list: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: SPACING.sm, rowGap: SPACING.sm },
});
