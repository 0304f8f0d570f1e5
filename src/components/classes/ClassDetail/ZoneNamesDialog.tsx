import { zodResolver } from '@hookform/resolvers/zod';
import Tags from 'lucide-react-native/icons/tags';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { zoneNameFieldsSchema } from '../../../domain/roster/classForm';
import { DEFAULT_ZONE_NAMES, type SchoolClass } from '../../../domain/roster/schoolClass';
import { ZONES } from '../../../domain/zones';
import { useRosterStore } from '../../../hooks/useStores';
import { CONTROL_HEIGHT, RADII, SPACING, ZONE_COLORS } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { TextButton } from '../../ui/TextButton';

interface ZoneNamesDialogProps {
  schoolClass: SchoolClass;
}

const FIELD_NAMES = {
  1: 'names.0',
  2: 'names.1',
  3: 'names.2',
  4: 'names.3',
  5: 'names.4',
} as const;

const formSchema = z.object({ names: zoneNameFieldsSchema });

export function ZoneNamesDialog({ schoolClass }: ZoneNamesDialogProps): JSX.Element {
  const updateClass = useRosterStore(state => state.updateClass);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { names: schoolClass.zoneNames },
  });

  function restoreDefaultNames(): void {
    form.reset({ names: DEFAULT_ZONE_NAMES }, { keepDefaultValues: true });
  }

  return (
    <FormDialog
      form={form}
      icon={Tags}
      title="Zone names"
      message="Shown on this class's boards and reports."
      onSubmit={({ names }) => updateClass(schoolClass.id, { zoneNames: names })}
    >
      <View style={styles.rows}>
        {ZONES.map(zone => (
          <View key={zone} style={styles.row}>
            <View aria-hidden style={[styles.label, { backgroundColor: ZONE_COLORS[zone].fill }]}>
              <AppText variant="captionStrong" style={{ color: ZONE_COLORS[zone].text }}>
                Zone {zone}
              </AppText>
            </View>
            <FormField
              control={form.control}
              name={FIELD_NAMES[zone]}
              label={`Zone ${zone} name`}
              hidesLabel
              autoCapitalize="words"
              selectTextOnFocus
              containerStyle={styles.field}
            />
          </View>
        ))}
        <TextButton label="Use the standard names" onPress={restoreDefaultNames} />
      </View>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  label: {
    alignItems: 'center',
    borderRadius: RADII.md,
    height: CONTROL_HEIGHT,
    justifyContent: 'center',
    minWidth: 76,
    paddingHorizontal: SPACING.sm,
  },
  field: { flex: 1 },
});
