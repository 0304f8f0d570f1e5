import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useActiveClassId } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useRosterStore } from '../../../hooks/useStores';
import { deleteClass } from '../../../store/actions/deletions';
import { formatCount } from '../../../utils/format';
import { MenuDialog } from '../../ui/MenuDialog';
import { TypedConfirmDialog } from '../../ui/TypedConfirmDialog';
import { ClassNameDialog } from './ClassNameDialog';

interface ClassMenuDialogProps {
  schoolClass: SchoolClass;
}

export function ClassMenuDialog({ schoolClass }: ClassMenuDialogProps): JSX.Element {
  const classId = schoolClass.id;
  const runDeletion = useAction(deleteClass);
  const { openDialog } = useDialog();
  const { startAndOpenSession } = useSessionNavigation();
  const updateClass = useRosterStore(state => state.updateClass);
  const hasActiveSession = useActiveClassId() === classId;
  const studentCount = useRoster(classId).length;

  function handleRename(): void {
    openDialog(
      <ClassNameDialog
        schoolClass={schoolClass}
        onSubmit={name => updateClass(classId, { name })}
      />,
    );
  }

  function handleDelete(): void {
    openDialog(
      <TypedConfirmDialog
        title={`Delete ${schoolClass.name}?`}
        message={`This deletes its ${formatCount(studentCount, 'student')}, their strap assignments and all of its lessons for good.`}
        expectedText="DELETE"
        confirmLabel="Delete class"
        failureMessage={`Couldn't delete ${schoolClass.name}. Try again.`}
        onConfirm={() => runDeletion(classId)}
      />,
    );
  }

  return (
    <MenuDialog
      icon={Users}
      title={schoolClass.name}
      message={
        hasActiveSession ? 'End the running lesson before you delete this class.' : undefined
      }
      items={[
        {
          label: hasActiveSession ? 'Open wall board' : 'Start on wall board',
          icon: Presentation,
          isDisabled: studentCount === 0,
          onPress: () => startAndOpenSession(classId, 'wall'),
        },
        { label: 'Rename', icon: Pencil, onPress: handleRename },
        {
          label: 'Delete',
          icon: Trash,
          variant: 'dangerSoft',
          isDisabled: hasActiveSession,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
