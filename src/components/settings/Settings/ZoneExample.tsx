import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBpmRange, type BpmRange } from '../../../domain/bpmRange';
import { ZONES, type Thresholds } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { RADII, SPACING, ZONE_COLORS } from '../../../theme';
import { AppText } from '../../ui/AppText';

interface ZoneExampleProps {
  maxHr: number;
  /** Undefined while the typed thresholds are invalid. */
  thresholds?: Thresholds;
}

/** The bpm range of each zone. */
export function ZoneExample({ maxHr, thresholds }: ZoneExampleProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  return (
    <View style={styles.example}>
      <View style={styles.zones}>
        {ZONES.map(zone => {
          const { fill, text } = ZONE_COLORS[zone];
          const textProps = {
            adjustsFontSizeToFit: true,
            numberOfLines: 1,
            style: { color: text },
          };
          return (
            <View key={zone} accessible style={[styles.zone, { backgroundColor: fill }]}>
              <AppText variant="label" {...textProps}>
                Zone {zone}
              </AppText>
              <AppText variant={isNarrow ? 'label' : 'bodyStrong'} {...textProps}>
                {thresholds ? formatBpmRange(getBpmRange(zone, maxHr, thresholds)) : '–'}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textSecondary">
        Example in bpm, for a max HR of {maxHr}
      </AppText>
    </View>
  );
}

function formatBpmRange({ minBpm, maxBpm }: BpmRange): string {
  if (minBpm === undefined) {
    return `Up to ${maxBpm}`;
  }
  return maxBpm === undefined ? `${minBpm}+` : `${minBpm}–${maxBpm}`;
}

const styles = StyleSheet.create({
  example: { gap: SPACING.sm },
  zones: { borderRadius: RADII.md, flexDirection: 'row', gap: 2, overflow: 'hidden' },
  zone: { alignItems: 'center', flex: 1, paddingVertical: SPACING.sm },
});
