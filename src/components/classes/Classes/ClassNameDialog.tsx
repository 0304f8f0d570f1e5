import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createClassNameSchema } from '../../../domain/roster/classForm';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useRosterStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface ClassNameDialogProps {
  /** The class to rename. Without it, the dialog names a new class. */
  schoolClass?: SchoolClass;
  onSubmit(name: string): void;
}

export function ClassNameDialog({ schoolClass, onSubmit }: ClassNameDialogProps): JSX.Element {
  const classes = useRosterStore(state => state.classes);
  const otherClasses = classes.filter(({ id }) => id !== schoolClass?.id);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createClassNameSchema(otherClasses) })),
    defaultValues: { name: schoolClass?.name ?? '' },
  });

  return (
    <FormDialog
      form={form}
      icon={Users}
      title={schoolClass ? 'Rename class' : 'New class'}
      submitLabel={schoolClass ? 'Save' : 'Create class'}
      onSubmit={({ name }) => onSubmit(name)}
    >
      <FormField
        control={form.control}
        name="name"
        label="Class name"
        hint="For example 7B, or Year 9 Fitness"
        autoCapitalize="words"
        autoFocus
      />
    </FormDialog>
  );
}
