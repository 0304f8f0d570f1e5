import { getStrapTitle } from '../../domain/straps/strap';
import { hasLoan, type StudentStrap } from '../../domain/straps/studentStraps';

/** "Blue 07", with a note on a loan or an own strap. */
export function describeStudentStrap(entry: StudentStrap): string {
  const { strap, assignedStrap, isOwn } = entry;
  if (strap === undefined) {
    return assignedStrap ? `${getStrapTitle(assignedStrap)} is lent` : 'No strap';
  }
  if (hasLoan(entry)) {
    return `${getStrapTitle(strap)} · for today`;
  }
  return isOwn ? `${getStrapTitle(strap)} · own strap` : getStrapTitle(strap);
}
