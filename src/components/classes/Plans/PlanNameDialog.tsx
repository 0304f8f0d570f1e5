import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import type { Plan } from '../../../domain/plans/plan';
import { usePlanStore } from '../../../hooks/useStores';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { usePlanNameForm } from './usePlanNameForm';

interface PlanNameDialogProps {
  plan: Plan;
}

export function PlanNameDialog({ plan }: PlanNameDialogProps): JSX.Element {
  const savePlan = usePlanStore(state => state.saveItem);
  const form = usePlanNameForm(plan);

  return (
    <FormDialog
      form={form}
      icon={Pencil}
      title="Rename plan"
      onSubmit={({ name }) => savePlan({ ...plan, name })}
    >
      <FormField control={form.control} name="name" label="Plan name" autoFocus selectTextOnFocus />
    </FormDialog>
  );
}
