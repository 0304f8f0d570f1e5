import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ZoneTarget } from '../../../domain/plans/plan';
import type { ZoneValues } from '../../../domain/zones';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ZoneChips } from '../ZoneChips';

interface TargetChipsProps {
  target: ZoneTarget;
  zoneNames: ZoneValues<string>;
}

/** Shows only the ends of a range of three or more zones, so that the header keeps its height. */
export function TargetChips({ target, zoneNames }: TargetChipsProps): JSX.Element {
  const { minZone, maxZone } = target;

  return (
    <View style={styles.chips}>
      {maxZone - minZone < 2 ? (
        <ZoneChips target={target} zoneNames={zoneNames} />
      ) : (
        <>
          <ZoneChips target={{ minZone, maxZone: minZone }} zoneNames={zoneNames} />
          <AppText variant="caption" color="onPanelSecondary">
            to
          </AppText>
          <ZoneChips target={{ minZone: maxZone, maxZone }} zoneNames={zoneNames} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
