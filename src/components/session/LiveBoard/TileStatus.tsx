import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentStatus } from '../../../domain/session/studentStatus';
import { SPACING } from '../../../theme';
import type { StatusDescription } from './describeStatus';
import { StatusRing } from './StatusRing';
import type { TileMetrics } from './tileMetrics';
import { TileText } from './TileText';

interface TileStatusProps {
  status: StudentStatus;
  description: StatusDescription;
  metrics: TileMetrics;
  color: string;
}

/** The ring, the zone and the freshness. */
export function TileStatus({ status, description, metrics, color }: TileStatusProps): JSX.Element {
  const hasZone = status.zone !== undefined;

  return (
    <View style={[styles.status, { gap: metrics.padding }]}>
      {(hasZone || !metrics.isDense) && (
        <StatusRing status={status} icon={description.icon} size={metrics.ringSize} color={color} />
      )}
      <View style={styles.text}>
        <TileText
          text={description.headline}
          size={hasZone ? metrics.headlineSize : metrics.detailSize}
          color={color}
          lineCount={hasZone || metrics.isDense ? 1 : 2}
        />
        <View style={styles.detail}>
          {status.kind === 'fresh' && <View style={[styles.dot, { backgroundColor: color }]} />}
          <TileText
            text={description.warning ?? description.detail}
            variant={description.warning ? 'heading' : 'body'}
            size={metrics.detailSize}
            color={color}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flex: 1, flexDirection: 'row' },
  text: { flex: 1 },
  detail: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  dot: { borderRadius: 3, height: 6, width: 6 },
});
