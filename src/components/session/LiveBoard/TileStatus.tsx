import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentStatus } from '../../../domain/session/studentStatus';
import type { StatusDescription } from './describeStatus';
import { StatusRing } from './StatusRing';
import { TileCaption } from './TileCaption';
import type { TileMetrics } from './tileMetrics';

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
      <TileCaption
        headline={description.headline}
        detail={description.detail}
        warning={description.warning}
        hasZone={hasZone}
        isFresh={status.kind === 'fresh'}
        metrics={metrics}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flex: 1, flexDirection: 'row' },
});
