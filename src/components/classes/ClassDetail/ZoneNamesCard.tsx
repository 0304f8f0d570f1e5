import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { getZoneValue, ZONES } from '../../../domain/zones';
import { useDialog } from '../../../hooks/useDialog';
import { RADII, SPACING, useTheme, ZONE_COLORS } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { EditableCard } from './EditableCard';
import { ZoneNamesDialog } from './ZoneNamesDialog';

interface ZoneNamesCardProps {
  schoolClass: SchoolClass;
}

export function ZoneNamesCard({ schoolClass }: ZoneNamesCardProps): JSX.Element {
  const { colors } = useTheme();
  const { openDialog } = useDialog();

  return (
    <EditableCard
      title="Zone names"
      editLabel="Edit zone names"
      onEdit={() => openDialog(<ZoneNamesDialog schoolClass={schoolClass} />)}
    >
      <View style={styles.chips}>
        {ZONES.map(zone => (
          <View
            key={zone}
            style={[
              styles.chip,
              { backgroundColor: ZONE_COLORS[zone].fill, borderColor: colors.tileBorder },
            ]}
          >
            <AppText variant="captionStrong" style={{ color: ZONE_COLORS[zone].text }}>
              {getZoneValue(schoolClass.zoneNames, zone)}
            </AppText>
          </View>
        ))}
      </View>
    </EditableCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  chip: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
  },
});
