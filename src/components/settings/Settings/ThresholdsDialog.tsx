import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { createIntegerInputSchema } from '../../../domain/fieldSchemas';
import {
  DEFAULT_SETTINGS,
  thresholdFieldSchema,
  thresholdFieldsSchema,
} from '../../../domain/settings';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useSettingsStore } from '../../../hooks/useStores';
import { SPACING, useTheme } from '../../../theme';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { ZoneExample } from './ZoneExample';

const thresholdsInputSchema = z
  .array(createIntegerInputSchema(thresholdFieldSchema))
  .pipe(thresholdFieldsSchema);
const formSchema = z.object({ thresholds: thresholdsInputSchema });

export function ThresholdsDialog(): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const { defaultMaxHr, thresholds } = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { thresholds: thresholds.map(String) },
  });
  const { control, setValue } = form;
  const thresholdTexts = useWatch({ control, name: 'thresholds' });

  function handleUseDefaults(): void {
    setValue('thresholds', DEFAULT_SETTINGS.thresholds.map(String), { shouldDirty: true });
  }

  return (
    <FormDialog
      form={form}
      title="Zone thresholds"
      message="The percentage of max HR at which each zone starts."
      isWide
      onSubmit={updateSettings}
    >
      <View style={styles.fields}>
        {/* A fifth column aligns each field with its zone in the example. */}
        {!isNarrow && (
          <TextField
            label="Zone 1 (%)"
            value="0"
            readOnly
            containerStyle={styles.field}
            style={{ backgroundColor: colors.muted, borderColor: colors.muted }}
          />
        )}
        {thresholds.map((_, index) => (
          <FormField
            key={index}
            control={control}
            name={`thresholds.${index}`}
            label={`Zone ${index + 2} (%)`}
            keyboardType="number-pad"
            selectTextOnFocus
            containerStyle={isNarrow ? styles.narrowField : styles.field}
          />
        ))}
      </View>
      <View>
        <ZoneExample
          maxHr={defaultMaxHr}
          thresholds={thresholdsInputSchema.safeParse(thresholdTexts).data}
        />
        <TextButton label="Use the defaults" onPress={handleUseDefaults} />
      </View>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flex: 1 },
  narrowField: { flexBasis: '45%', flexGrow: 1 },
});
