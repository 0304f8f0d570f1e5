import { zodResolver } from '@hookform/resolvers/zod';
import Target from 'lucide-react-native/icons/target';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createIntegerInputSchema } from '../../../domain/fieldSchemas';
import { goalFieldSchema, MAX_GOAL_MINUTES } from '../../../domain/roster/classForm';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { getClassTargetMinutes, targetFieldSchema } from '../../../domain/roster/target';
import { useClassPlan } from '../../../hooks/useClassPlan';
import { useRosterStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';

interface GoalDialogProps {
  schoolClass: SchoolClass;
}

const formSchema = z.object({
  targetMinutes: createIntegerInputSchema(targetFieldSchema),
  mvpaGoalMinutes: createIntegerInputSchema(goalFieldSchema.optional()),
});

export function GoalDialog({ schoolClass }: GoalDialogProps): JSX.Element {
  const updateClass = useRosterStore(state => state.updateClass);
  const automaticMinutes = getClassTargetMinutes({}, useClassPlan(schoolClass)?.segments ?? []);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      targetMinutes: String(schoolClass.targetMinutes ?? ''),
      mvpaGoalMinutes: String(schoolClass.mvpaGoalMinutes ?? ''),
    },
  });

  return (
    <FormDialog
      form={form}
      icon={Target}
      title="Class MVPA goal"
      message="Every student's minutes of moderate to vigorous activity add up to one goal on the wall board."
      onSubmit={({ targetMinutes, mvpaGoalMinutes }) =>
        updateClass(schoolClass.id, { targetMinutes, mvpaGoalMinutes })
      }
    >
      <FormField
        control={form.control}
        name="targetMinutes"
        label="Minutes per student"
        placeholder={String(automaticMinutes)}
        hint="Leave it blank for half of the planned lesson."
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
      <FormField
        control={form.control}
        name="mvpaGoalMinutes"
        label="Goal in minutes"
        placeholder="Fits the class"
        hint={`Optional. A fixed total for the class, up to ${MAX_GOAL_MINUTES}.`}
        keyboardType="number-pad"
        selectTextOnFocus
      />
    </FormDialog>
  );
}
