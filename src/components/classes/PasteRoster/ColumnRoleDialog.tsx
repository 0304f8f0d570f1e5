import type { JSX } from 'react';
import type { ColumnRole } from '../../../domain/roster/paste/columns';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid } from '../../ui/OptionGrid';
import { ROLE_LABELS } from './describeImport';

interface ColumnRoleDialogProps {
  title: string;
  /** The column's first values. */
  samples: string[];
  selectedRole: ColumnRole;
  onSelect(role: ColumnRole): void;
}

const ROLE_EXAMPLES: [ColumnRole, string][] = [
  ['fullName', 'Sam Taylor'],
  ['lastFirst', 'Taylor, Sam'],
  ['firstName', 'Sam'],
  ['lastName', 'Taylor'],
  ['age', '12'],
  ['externalId', '004217'],
  ['ignored', 'Not imported'],
];

export function ColumnRoleDialog({
  title,
  samples,
  selectedRole,
  onSelect,
}: ColumnRoleDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { isShort } = useBreakpoints();

  function handleSelect(role: ColumnRole): void {
    closeDialog();
    onSelect(role);
  }

  return (
    <Dialog title={title} message={samples.join(' · ')} isWide={isShort} hasCloseButton>
      <OptionGrid
        accessibilityLabel="What this column has"
        columnCount={isShort ? 4 : 2}
        options={ROLE_EXAMPLES.map(([role, detail]) => ({
          id: role,
          title: ROLE_LABELS[role],
          detail,
          isSelected: role === selectedRole,
          onPress: () => handleSelect(role),
        }))}
      />
    </Dialog>
  );
}
