import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { Plan } from '../../../domain/plans/plan';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { deletePlan } from '../../../store/actions/plans';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { MenuDialog } from '../../ui/MenuDialog';
import { describePlanUsers } from './describePlan';
import { PlanNameDialog } from './PlanNameDialog';

interface PlanMenuDialogProps {
  plan: Plan;
  /** The classes that use `plan`. */
  users: SchoolClass[];
  onDuplicate(): void;
}

export function PlanMenuDialog({ plan, users, onDuplicate }: PlanMenuDialogProps): JSX.Element {
  const { openDialog } = useDialog();
  const runDeletion = useAction(deletePlan);

  function handleDelete(): void {
    const consequence = users.length > 0 ? ', which will have no plan' : '';
    openDialog(
      <ConfirmDialog
        icon={Trash}
        title={`Delete ${plan.name}?`}
        message={`${describePlanUsers(users)}${consequence}. Past lessons keep it.`}
        confirmLabel="Delete plan"
        isDestructive
        onConfirm={() => runDeletion(plan.id)}
      />,
    );
  }

  return (
    <MenuDialog
      title={plan.name}
      items={[
        {
          label: 'Rename',
          icon: Pencil,
          onPress: () => openDialog(<PlanNameDialog plan={plan} />),
        },
        { label: 'Duplicate', icon: Copy, onPress: onDuplicate },
        { label: 'Delete', icon: Trash, variant: 'dangerSoft', onPress: handleDelete },
      ]}
    />
  );
}
