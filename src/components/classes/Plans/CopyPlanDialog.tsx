import Copy from 'lucide-react-native/icons/copy';
import type { JSX } from 'react';
import { getPlannedMinutes, type Plan, type Segment } from '../../../domain/plans/plan';
import { useDialog } from '../../../hooks/useDialog';
import { formatCount } from '../../../utils/format';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { MenuDialog } from '../../ui/MenuDialog';

interface CopyPlanDialogProps {
  sourcePlans: Plan[];
  /** Asks for confirmation before `onCopy`. */
  replacesPlan: boolean;
  onCopy(segments: Segment[]): void;
}

export function CopyPlanDialog({
  sourcePlans,
  replacesPlan,
  onCopy,
}: CopyPlanDialogProps): JSX.Element {
  const { openDialog } = useDialog();

  function handleSelect({ name, segments }: Plan): void {
    if (!replacesPlan) {
      onCopy(segments);
      return;
    }
    openDialog(
      <ConfirmDialog
        icon={Copy}
        title="Replace this plan?"
        message={`Its segments are deleted, and those of ${name} are copied in.`}
        confirmLabel="Replace plan"
        isDestructive
        onConfirm={() => onCopy(segments)}
      />,
    );
  }

  return (
    <MenuDialog
      icon={Copy}
      title="Copy from a class"
      message="Later changes to one plan don't affect the other."
      items={sourcePlans.map(schoolClass => ({
        label: describePlan(schoolClass),
        onPress: () => handleSelect(schoolClass),
      }))}
    />
  );
}

function describePlan({ name, segments }: Plan): string {
  return `${name} · ${formatCount(segments.length, 'segment')}, ${getPlannedMinutes(segments)} min`;
}
