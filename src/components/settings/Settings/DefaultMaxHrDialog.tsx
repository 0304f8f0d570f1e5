import { zodResolver } from '@hookform/resolvers/zod';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createIntegerInputSchema } from '../../../domain/fieldSchemas';
import { maxHrFieldSchema } from '../../../domain/settings';
import { useSettingsStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

const formSchema = z.object({ defaultMaxHr: createIntegerInputSchema(maxHrFieldSchema) });

export function DefaultMaxHrDialog(): JSX.Element {
  const defaultMaxHr = useSettingsStore(state => state.settings.defaultMaxHr);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { defaultMaxHr: String(defaultMaxHr) },
  });

  return (
    <FormDialog
      form={form}
      icon={HeartPulse}
      title="Default max HR"
      message="For students who have no age or max HR of their own."
      onSubmit={updateSettings}
    >
      <FormField
        control={form.control}
        name="defaultMaxHr"
        label="Max HR in bpm"
        hint={`From ${maxHrFieldSchema.minValue} to ${maxHrFieldSchema.maxValue}`}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}
