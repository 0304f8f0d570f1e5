import { zodResolver } from '@hookform/resolvers/zod';
import Target from 'lucide-react-native/icons/target';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createIntegerInputSchema } from '../../../domain/fieldSchemas';
import { goalFieldSchema, MAX_GOAL_MINUTES } from '../../../domain/roster/classForm';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface GoalDialogProps {
  goalMinutes: number;
  onSubmit(goalMinutes: number): void;
}

const formSchema = z.object({
  minutes: createIntegerInputSchema(goalFieldSchema),
});

export function GoalDialog({ goalMinutes, onSubmit }: GoalDialogProps): JSX.Element {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { minutes: String(goalMinutes) },
  });

  return (
    <FormDialog
      form={form}
      icon={Target}
      title="Class MVPA goal"
      message="Every student's minutes of moderate to vigorous activity add up to one goal on the wall board."
      onSubmit={({ minutes }) => onSubmit(minutes)}
    >
      <FormField
        control={form.control}
        name="minutes"
        label="Goal in minutes"
        hint={`For the whole class, up to ${MAX_GOAL_MINUTES}`}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}
