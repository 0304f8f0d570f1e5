import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Intervals, Segment } from '../../../domain/plans/plan';
import { intervalsFormSchema } from '../../../domain/plans/planForm';
import type { ZoneValues } from '../../../domain/zones';
import { SPACING } from '../../../theme';
import { createId } from '../../../utils/createId';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { TargetPicker } from './TargetPicker';

type IntervalSegment = Extract<Segment, { intervals: Intervals }>;

interface IntervalsDialogProps {
  /** The segment to edit. Without it, the dialog defines a new segment. */
  segment?: IntervalSegment;
  zoneNames: ZoneValues<string>;
  onSubmit(segment: Segment): void;
}

const DEFAULT_SEGMENT: Omit<IntervalSegment, 'id'> = {
  name: 'Intervals',
  intervals: { goSeconds: 30, recoverSeconds: 30, roundCount: 8 },
};

const NUMBER_FIELDS = [
  { name: 'intervals.goSeconds', label: 'Go seconds' },
  { name: 'intervals.recoverSeconds', label: 'Recover seconds' },
  { name: 'intervals.roundCount', label: 'Rounds' },
] as const;

export function IntervalsDialog({
  segment,
  zoneNames,
  onSubmit,
}: IntervalsDialogProps): JSX.Element {
  const { name, intervals, target = null } = segment ?? DEFAULT_SEGMENT;
  const form = useForm({
    resolver: zodResolver(intervalsFormSchema),
    defaultValues: {
      name,
      target,
      intervals: {
        goSeconds: String(intervals.goSeconds),
        recoverSeconds: String(intervals.recoverSeconds),
        roundCount: String(intervals.roundCount),
      },
    },
  });
  const { field: targetField } = useController({ control: form.control, name: 'target' });

  return (
    <FormDialog
      form={form}
      title={segment ? 'Edit intervals' : 'New intervals'}
      message="Heart rate lags, so a target applies to the whole segment."
      submitLabel={segment ? 'Save' : 'Add intervals'}
      isWide
      onSubmit={fields => onSubmit({ id: segment?.id ?? createId(), ...fields })}
    >
      <FormField control={form.control} name="name" label="Segment name" selectTextOnFocus />
      <View style={styles.numbers}>
        {NUMBER_FIELDS.map(field => (
          <FormField
            key={field.name}
            control={form.control}
            {...field}
            keyboardType="number-pad"
            selectTextOnFocus
            containerStyle={styles.number}
          />
        ))}
      </View>
      <TargetPicker
        target={targetField.value}
        zoneNames={zoneNames}
        onChange={targetField.onChange}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  number: { flexBasis: 130, flexGrow: 1 },
});
