import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getZoneValue, ZONES, type ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { RADII, ZONE_COLORS } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ResultColumns } from './ResultColumns';

interface ResultHeaderProps {
  zoneNames: ZoneValues<string>;
}

/** Hidden from screen readers, because each row's label names its own columns. */
export function ResultHeader({ zoneNames }: ResultHeaderProps): JSX.Element {
  const { isNarrow } = useBreakpoints();

  function renderLabel(label: string, align: 'left' | 'center' | 'right'): JSX.Element {
    return (
      <AppText variant="label" color="textSecondary" align={align} numberOfLines={1}>
        {label}
      </AppText>
    );
  }

  /** The colour identifies a zone whose name is truncated. */
  function renderColumn(label: string, backgroundColor?: string): JSX.Element {
    return (
      <>
        {renderLabel(label, isNarrow ? 'center' : 'right')}
        <View style={[styles.swatch, isNarrow && styles.narrowSwatch, { backgroundColor }]} />
      </>
    );
  }

  return (
    <View aria-hidden>
      <ResultColumns
        name={renderLabel('Minutes per zone', 'left')}
        minutes={[
          ...ZONES.map(zone => renderColumn(getZoneValue(zoneNames, zone), ZONE_COLORS[zone].fill)),
          renderColumn('MVPA'),
        ]}
        sources={!isNarrow && renderLabel('Source', 'left')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignSelf: 'flex-end',
    borderRadius: RADII.pill,
    height: 4,
    marginBottom: -6,
    marginTop: 2,
    width: 28,
  },
  narrowSwatch: { alignSelf: 'center', marginBottom: 0 },
});
