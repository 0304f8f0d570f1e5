import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import type { StatusDescription } from './describeStatus';
import type { TileMetrics } from './tileMetrics';
import { TileText } from './TileText';

interface TileCaptionProps extends Pick<StatusDescription, 'headline' | 'detail' | 'warning'> {
  hasZone: boolean;
  isFresh: boolean;
  metrics: TileMetrics;
  color: string;
}

/** The zone and the freshness. Memoized, because most readings change only the ring beside them. */
export const TileCaption = memo(function TileCaptionView({
  headline,
  detail,
  warning,
  hasZone,
  isFresh,
  metrics,
  color,
}: TileCaptionProps): JSX.Element {
  return (
    <View style={styles.caption}>
      <TileText
        text={headline}
        size={hasZone ? metrics.headlineSize : metrics.detailSize}
        color={color}
        lineCount={hasZone || metrics.isDense ? 1 : 2}
      />
      <View style={styles.detail}>
        {isFresh && <View style={[styles.dot, { backgroundColor: color }]} />}
        <TileText
          text={warning ?? detail}
          variant={warning ? 'heading' : 'body'}
          size={metrics.detailSize}
          color={color}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { flex: 1 },
  detail: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  dot: { borderRadius: 3, height: 6, width: 6 },
});
