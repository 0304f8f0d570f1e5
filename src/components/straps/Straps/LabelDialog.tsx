import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createLabelSchema, suggestLabel } from '../../../domain/straps/labels';
import { hasLabel, type Strap } from '../../../domain/straps/strap';
import { useStrapStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface LabelDialogProps {
  strap: Strap;
}

export function LabelDialog({ strap }: LabelDialogProps): JSX.Element {
  const straps = useStrapStore(state => state.straps);
  const labelStrap = useStrapStore(state => state.labelStrap);
  const otherStraps = straps.filter(({ id }) => id !== strap.id);
  const form = useForm({
    resolver: zodResolver(z.object({ label: createLabelSchema(otherStraps) })),
    defaultValues: { label: strap.label ?? suggestLabel(otherStraps) ?? '' },
  });

  return (
    <FormDialog
      form={form}
      icon={Tag}
      title="Label strap"
      message={strap.name}
      onSubmit={({ label }) => labelStrap(strap, label)}
    >
      <FormField
        control={form.control}
        name="label"
        label="Label"
        hint={hasLabel(strap) ? 'Leave it blank to remove the label' : 'For example Blue 07'}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}
