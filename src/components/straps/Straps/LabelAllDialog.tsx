import { zodResolver } from '@hookform/resolvers/zod';
import Tags from 'lucide-react-native/icons/tags';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { createLabelSeriesSchema, suggestLabel } from '../../../domain/straps/labels';
import type { Strap } from '../../../domain/straps/strap';
import { useNoticeStore, useStrapStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface LabelAllDialogProps {
  /** Two or more straps without a label, in the order in which they are numbered. */
  straps: Strap[];
}

const DEFAULT_FIRST_LABEL = 'Strap 01';

export function LabelAllDialog({ straps }: LabelAllDialogProps): JSX.Element {
  const knownStraps = useStrapStore(state => state.straps);
  const labelStraps = useStrapStore(state => state.labelStraps);
  const forgetUnusedStraps = useStrapStore(state => state.forgetUnusedStraps);
  const showToast = useNoticeStore(state => state.showToast);
  const otherStraps = knownStraps.filter(known => !straps.some(({ id }) => id === known.id));
  const seriesSchema = createLabelSeriesSchema(otherStraps, straps.length);
  const form = useForm({
    resolver: zodResolver(z.object({ labels: seriesSchema })),
    defaultValues: { labels: suggestLabel(otherStraps) ?? DEFAULT_FIRST_LABEL },
  });
  const preview = seriesSchema.safeParse(useWatch({ control: form.control, name: 'labels' })).data;

  function saveLabels(labels: string[]): void {
    labelStraps(straps.map((strap, index) => ({ ...strap, label: labels[index] })));
    showToast(`Labelled ${straps.length} straps`, { label: 'Undo', onPress: undoLabels });
  }

  function undoLabels(): void {
    labelStraps(straps);
    forgetUnusedStraps(straps);
  }

  return (
    <FormDialog
      form={form}
      icon={Tags}
      title={`Label ${straps.length} straps`}
      message="They are numbered in the order listed. To match stickers to straps, use the ID printed on each sensor."
      submitLabel="Label all"
      onSubmit={({ labels }) => saveLabels(labels)}
    >
      <FormField
        control={form.control}
        name="labels"
        label="First label"
        hint={preview ? `${preview[0]} to ${preview[preview.length - 1]}` : 'For example Blue 01'}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}
