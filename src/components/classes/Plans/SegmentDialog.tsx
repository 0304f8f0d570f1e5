import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { Segment } from '../../../domain/plans/plan';
import { timedFormSchema } from '../../../domain/plans/planForm';
import type { ZoneValues } from '../../../domain/zones';
import { createId } from '../../../utils/createId';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { TargetPicker } from './TargetPicker';

interface SegmentDialogProps {
  /** The segment to edit. Without it, the dialog defines a new segment. */
  segment?: Extract<Segment, { minutes: number }>;
  zoneNames: ZoneValues<string>;
  onSubmit(segment: Segment): void;
}

export function SegmentDialog({ segment, zoneNames, onSubmit }: SegmentDialogProps): JSX.Element {
  const form = useForm({
    resolver: zodResolver(timedFormSchema),
    defaultValues: {
      name: segment?.name ?? '',
      minutes: String(segment?.minutes ?? ''),
      target: segment?.target ?? null,
    },
  });
  const { field: targetField } = useController({ control: form.control, name: 'target' });

  return (
    <FormDialog
      form={form}
      title={segment ? 'Edit segment' : 'New segment'}
      submitLabel={segment ? 'Save' : 'Add segment'}
      onSubmit={fields => onSubmit({ id: segment?.id ?? createId(), ...fields })}
    >
      <FormField
        control={form.control}
        name="name"
        label="Segment name"
        hint="Name it “Rest” to pause low-effort alerts."
        autoFocus={!segment}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('minutes')}
      />
      <FormField
        control={form.control}
        name="minutes"
        label="Minutes"
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <TargetPicker
        target={targetField.value}
        zoneNames={zoneNames}
        onChange={targetField.onChange}
      />
    </FormDialog>
  );
}
