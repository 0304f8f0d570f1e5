import type { Strap } from '../../../domain/straps/strap';
import { useDialog } from '../../../hooks/useDialog';
import type { ButtonProps } from '../../ui/Button';
import { MatchDialog } from './MatchDialog';
import { useMatchCandidates } from './useMatchCandidates';

/** Undefined unless `strap` is missing while a new strap is in range, or the reverse. */
export function useMatchAction(strap: Strap): ButtonProps | undefined {
  const { openDialog } = useDialog();
  const { missingStraps, newStraps } = useMatchCandidates();
  const isMissing = missingStraps.some(({ id }) => id === strap.id);
  const isNew = newStraps.some(({ id }) => id === strap.id);
  const hasCandidates = (isMissing && newStraps.length > 0) || (isNew && missingStraps.length > 0);
  return hasCandidates
    ? { label: 'Match', onPress: () => openDialog(<MatchDialog strap={strap} isNew={isNew} />) }
    : undefined;
}
