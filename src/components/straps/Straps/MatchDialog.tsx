import Link from 'lucide-react-native/icons/link';
import type { JSX } from 'react';
import { getStrapTitle, type Strap } from '../../../domain/straps/strap';
import { useAction } from '../../../hooks/mutations/useAction';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRadioStore } from '../../../hooks/useStores';
import { matchStrap } from '../../../store/actions/straps';
import { selectStrapStatus } from '../../../store/radioSelectors';
import { Dialog } from '../../ui/Dialog';
import { OptionGrid, type GridOption } from '../../ui/OptionGrid';
import { describeReading } from './describeReading';
import { useMatchCandidates } from './useMatchCandidates';

interface MatchDialogProps {
  strap: Strap;
  /** True for a new strap in range, and false for a known one that is missing. */
  isNew: boolean;
}

/** Re-links by hand a strap whose name has no unique serial number. */
export function MatchDialog({ strap, isNew }: MatchDialogProps): JSX.Element {
  const { closeDialog, closeAllDialogs } = useDialog();
  const { isNarrow } = useBreakpoints();
  const formatters = useFormatters();
  const { missingStraps, newStraps } = useMatchCandidates();
  const radioState = useRadioStore(state => state);
  const saveMatch = useAction(matchStrap);

  function createOption(candidate: Strap): GridOption {
    return {
      id: candidate.id,
      title: getStrapTitle(candidate),
      detail: describeReading(candidate, selectStrapStatus(radioState, candidate.id), formatters),
      isSelected: false,
      onPress() {
        closeAllDialogs();
        saveMatch(isNew ? candidate : strap, isNew ? strap : candidate);
      },
    };
  }

  const instruction = isNew
    ? 'Pick the label that is on this strap.'
    : 'Put it on, and pick the one that shows your pulse.';

  return (
    <Dialog
      icon={Link}
      title={`Which strap is ${getStrapTitle(strap)}?`}
      message={`${instruction} It keeps its label and its students in every class.`}
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: closeDialog }]}
      isWide
    >
      <OptionGrid
        accessibilityLabel="Straps to match"
        columnCount={isNarrow ? 1 : 2}
        options={(isNew ? missingStraps : newStraps).map(createOption)}
      />
    </Dialog>
  );
}
