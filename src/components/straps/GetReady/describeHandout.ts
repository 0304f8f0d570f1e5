import { getStrapTitle } from '../../../domain/straps/strap';
import { listWornStrapIds, type StudentStrap } from '../../../domain/straps/studentStraps';
import { formatCount } from '../../../utils/format';
import type { StrapReadiness } from './useStrapReadiness';

export function describeReadyCount(entries: StudentStrap[], readyStrapIds: string[]): string {
  const strapIds = listWornStrapIds(entries);
  const readyCount = strapIds.filter(id => readyStrapIds.includes(id)).length;
  const verb = readyCount === 1 || strapIds.length === 1 ? 'is' : 'are';
  return strapIds.length === 0
    ? 'Nobody here has a strap'
    : `${readyCount} of ${formatCount(strapIds.length, 'strap')} ${verb} sending a pulse`;
}

export function describeReadiness({ isScanning, isNearby, hasPulse }: StrapReadiness): string {
  if (!isScanning) {
    return 'Needs Bluetooth';
  }
  if (hasPulse) {
    return 'Ready';
  }
  return isNearby ? 'On, no pulse yet' : 'Not found yet';
}

/** The strap of a student who does not wear it today, or undefined if they have none. */
export function describeUnwornStrap({ strap, assignedStrap }: StudentStrap): string | undefined {
  if (strap) {
    return `${getStrapTitle(strap)} is free`;
  }
  return assignedStrap && `${getStrapTitle(assignedStrap)} is lent`;
}
