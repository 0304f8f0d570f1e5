import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { TextButton } from '../../ui/TextButton';
import { RestoreDialog } from './RestoreDialog';

/** For a screen on which no session can be running. It needs no loaded stores. */
export function RestoreButton(): JSX.Element {
  const { openDialog } = useDialog();
  return <TextButton label="Restore from a backup" onPress={() => openDialog(<RestoreDialog />)} />;
}
