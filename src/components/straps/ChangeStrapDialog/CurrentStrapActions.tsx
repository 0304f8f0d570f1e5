import type { JSX } from 'react';
import type { Strap } from '../../../domain/straps/strap';
import { hasLoan, type StudentStrap } from '../../../domain/straps/studentStraps';
import { useAction } from '../../../hooks/mutations/useAction';
import { useDialog } from '../../../hooks/useDialog';
import { useIsClassRunning } from '../../../hooks/useLiveSession';
import { releaseStrap, setOwnStrap } from '../../../store/actions/straps';
import type { ButtonProps } from '../../ui/Button';
import { CompactButtonRow } from '../../ui/CompactButtonRow';
import { Divider } from '../../ui/Divider';
import { LendStrapDialog } from './LendStrapDialog';
import { SwapStrapsDialog } from './SwapStrapsDialog';

interface CurrentStrapActionsProps {
  entry: StudentStrap;
  /** The strap that the student has today. */
  strap: Strap;
}

export function CurrentStrapActions({ entry, strap }: CurrentStrapActionsProps): JSX.Element {
  const { student, attendance, isOwn } = entry;
  const { openDialog, closeAllDialogs } = useDialog();
  const isRunning = useIsClassRunning(student.classId);
  const returnStrap = useAction(releaseStrap);
  const markOwnStrap = useAction(setOwnStrap);

  const swapAction: ButtonProps = {
    label: isRunning ? "Wore each other's straps" : 'Swap for today',
    onPress: () => openDialog(<SwapStrapsDialog strap={strap} student={student} />),
  };
  const lendAction: ButtonProps = {
    label: 'Lend for today',
    onPress: () => openDialog(<LendStrapDialog strap={strap} student={student} />),
  };
  const returnAction: ButtonProps = {
    label: 'Give it back',
    onPress() {
      closeAllDialogs();
      returnStrap({ strap, student });
    },
  };
  const ownAction: ButtonProps = {
    label: isOwn ? "Mark as school's" : 'Mark as own strap',
    onPress() {
      closeAllDialogs();
      markOwnStrap({ strap, student }, !isOwn);
    },
  };
  const actions = [
    ...(attendance === 'absent' ? [] : [swapAction]),
    lendAction,
    hasLoan(entry) ? returnAction : ownAction,
  ];

  return (
    <>
      <CompactButtonRow actions={actions} />
      <Divider />
    </>
  );
}
