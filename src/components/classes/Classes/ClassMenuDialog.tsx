import Archive from 'lucide-react-native/icons/archive';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { isArchived, type SchoolClass } from '../../../domain/roster/schoolClass';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useActiveClassId } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useRosterStore } from '../../../hooks/useStores';
import { archiveClass } from '../../../store/actions/classes';
import type { ButtonProps } from '../../ui/Button';
import { MenuDialog } from '../../ui/MenuDialog';
import { MoveStudentsDialog } from '../MoveStudents/MoveStudentsDialog';
import { ClassNameDialog } from './ClassNameDialog';
import { DeleteClassDialog } from './DeleteClassDialog';

interface ClassMenuDialogProps {
  schoolClass: SchoolClass;
}

export function ClassMenuDialog({ schoolClass }: ClassMenuDialogProps): JSX.Element {
  const classId = schoolClass.id;
  const runArchive = useAction(archiveClass);
  const { openDialog } = useDialog();
  const { startAndOpenSession } = useSessionNavigation();
  const updateClass = useRosterStore(state => state.updateClass);
  const hasActiveSession = useActiveClassId() === classId;
  const isEmpty = useRoster(classId).length === 0;

  const startItem: ButtonProps = {
    label: hasActiveSession ? 'Open wall board' : 'Start on wall board',
    icon: Presentation,
    isDisabled: isEmpty,
    onPress: () => startAndOpenSession(classId, 'wall'),
  };
  const renameItem: ButtonProps = {
    label: 'Rename',
    icon: Pencil,
    onPress: () =>
      openDialog(
        <ClassNameDialog
          schoolClass={schoolClass}
          onSubmit={name => updateClass(classId, { name })}
        />,
      ),
  };
  const moveItem: ButtonProps = {
    label: 'Move students',
    icon: ArrowRightLeft,
    isDisabled: hasActiveSession || isEmpty,
    onPress: () => openDialog(<MoveStudentsDialog classId={classId} />),
  };
  const archiveItem: ButtonProps = {
    label: 'Archive',
    icon: Archive,
    isDisabled: hasActiveSession,
    onPress: () => runArchive(schoolClass),
  };
  const deleteItem: ButtonProps = {
    label: 'Delete',
    icon: Trash,
    variant: 'dangerSoft',
    isDisabled: hasActiveSession,
    onPress: () => openDialog(<DeleteClassDialog schoolClass={schoolClass} />),
  };

  return (
    <MenuDialog
      icon={Users}
      title={schoolClass.name}
      message={
        hasActiveSession
          ? 'End the running lesson before you delete this class, archive it or move its students.'
          : undefined
      }
      items={
        isArchived(schoolClass)
          ? [renameItem, moveItem, deleteItem]
          : [startItem, renameItem, moveItem, archiveItem, deleteItem]
      }
    />
  );
}
