import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallBoardModel } from '../../../domain/session/wallBoard';
import { Card } from '../../ui/Card';
import { useWallScale } from './useWallSize';
import { WallZoneLegend } from './WallZoneLegend';
import { ZoneDonut } from './ZoneDonut';

interface ZoneMixCardProps extends Pick<WallBoardModel, 'slices' | 'zoneNames'> {
  /** True when no tiles are rendered. */
  isLarge: boolean;
  /** Puts the legend beside the donut instead of below it. */
  isHorizontal: boolean;
}

const LEGEND_SIZE = 26;
const LARGE_LEGEND_SIZE = 44;

export function ZoneMixCard({
  slices,
  zoneNames,
  isLarge,
  isHorizontal,
}: ZoneMixCardProps): JSX.Element {
  const fontSize = (isLarge ? LARGE_LEGEND_SIZE : LEGEND_SIZE) * useWallScale();

  return (
    <Card
      style={[styles.card, isHorizontal && styles.horizontal, { gap: fontSize, padding: fontSize }]}
    >
      <View style={[styles.donut, isHorizontal && styles.horizontalDonut]}>
        <ZoneDonut slices={slices} zoneNames={zoneNames} />
      </View>
      <WallZoneLegend zoneNames={zoneNames} fontSize={fontSize} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  horizontal: { flexDirection: 'row' },
  donut: { alignSelf: 'stretch', flex: 1 },
  horizontalDonut: { maxWidth: '58%', minWidth: '40%' },
});
