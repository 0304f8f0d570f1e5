import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createPeriod, type Period, type SelectedPeriod } from '../../../domain/results/period';
import { createTermNameSchema } from '../../../domain/results/reportForms';
import {
  createTerm,
  getDefaultPeriod,
  getTermPeriod,
  type Term,
} from '../../../domain/results/term';
import { useDialog } from '../../../hooks/useDialog';
import { useNoticeStore, useTermStore } from '../../../hooks/useStores';
import { createId } from '../../../utils/createId';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { TextButton } from '../../ui/TextButton';
import { PeriodFields } from './PeriodFields';

interface PeriodDialogProps {
  /** The term to edit. Without it, the dialog selects dates, and a name saves them as a new term. */
  term?: Term;
  initialPeriod: Period;
  onSelect(period: SelectedPeriod): void;
}

export function PeriodDialog({ term, initialPeriod, onSelect }: PeriodDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { items: terms, saveItem: saveTerm, removeItem: removeTerm } = useTermStore(state => state);
  const showToast = useNoticeStore(state => state.showToast);
  const otherTerms = terms.filter(({ id }) => id !== term?.id);
  const nameSchema = createTermNameSchema(otherTerms).refine(
    name => name !== undefined || term === undefined,
    "Term name can't be blank",
  );
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: term?.name ?? '' },
  });
  const [dates, setDates] = useState(initialPeriod);

  function handleSubmit({ name }: { name?: string }): void {
    const period = createPeriod(dates.firstDay, dates.lastDay);
    if (name === undefined) {
      onSelect({ id: 'custom', ...period });
    } else {
      const savedTerm = createTerm(term?.id ?? createId(), name, period);
      saveTerm(savedTerm);
      onSelect(getTermPeriod(savedTerm));
    }
  }

  function deleteTerm(deletedTerm: Term): void {
    closeDialog();
    removeTerm(deletedTerm.id);
    onSelect(getDefaultPeriod(otherTerms, Date.now()));
    showToast(`Deleted ${deletedTerm.name}. Its lessons stay.`, {
      label: 'Undo',
      onPress: () => saveTerm(deletedTerm),
    });
  }

  return (
    <FormDialog
      form={form}
      title={term ? 'Edit term' : 'Choose the dates'}
      submitLabel={term ? 'Save' : 'Show report'}
      onSubmit={handleSubmit}
    >
      <PeriodFields dates={dates} onChange={setDates} />
      <FormField
        control={form.control}
        name="name"
        label={term ? 'Term name' : 'Term name (optional)'}
        hint={term ? undefined : 'Name these dates to choose them in one tap next time'}
        autoCapitalize="sentences"
      />
      {term && <TextButton label="Delete term" color="danger" onPress={() => deleteTerm(term)} />}
    </FormDialog>
  );
}
