import { zodResolver } from '@hookform/resolvers/zod';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { getPlannedMinutes, type Segment } from '../../../domain/plans/plan';
import { segmentFormSchema, type SegmentDraft } from '../../../domain/plans/planForm';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface SegmentDialogProps {
  /** The segment to edit. Without it, the dialog defines a new segment. */
  segment?: Segment;
  onSubmit(draft: SegmentDraft): void;
}

export function SegmentDialog({ segment, onSubmit }: SegmentDialogProps): JSX.Element {
  const form = useForm({
    resolver: zodResolver(segmentFormSchema),
    defaultValues: {
      name: segment?.name ?? '',
      minutes: String(segment ? getPlannedMinutes([segment]) : ''),
    },
  });

  return (
    <FormDialog
      form={form}
      icon={Timer}
      title={segment ? 'Edit segment' : 'New segment'}
      submitLabel={segment ? 'Save' : 'Add segment'}
      onSubmit={onSubmit}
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
    </FormDialog>
  );
}
