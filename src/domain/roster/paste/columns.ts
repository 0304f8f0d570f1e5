/** Rows wait while a column is `unknown`. The teacher cannot choose that role. */
export type ColumnRole = NameRole | 'age' | 'externalId' | 'ignored' | 'unknown';
type NameRole = 'fullName' | 'lastFirst' | 'firstName' | 'lastName';

export function isWholeNameRole(role: ColumnRole | undefined): boolean {
  return role === 'fullName' || role === 'lastFirst';
}

export function isNameRole(role: ColumnRole): boolean {
  return isWholeNameRole(role) || role === 'firstName' || role === 'lastName';
}

export function areRolesComplete(roles: ColumnRole[]): boolean {
  return roles.some(isNameRole) && !roles.includes('unknown');
}

/** Also changes the columns that `role` contradicts, so that one choice is usually enough. */
export function setColumnRole(
  roles: ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const otherPart = role === 'firstName' ? 'lastName' : 'firstName';
  const changedRoles = roles.map((current, index): ColumnRole => {
    if (index === columnIndex) {
      return role;
    }
    if (role === 'firstName' || role === 'lastName') {
      const isSwapped = current === role && roles[columnIndex] === otherPart;
      return isSwapped || isWholeNameRole(current) ? otherPart : current;
    }
    return current === role || (isNameRole(role) && isNameRole(current)) ? 'ignored' : current;
  });
  const completesName =
    isWholeNameRole(role) || (isNameRole(role) && changedRoles.includes(otherPart));
  return changedRoles.map(current =>
    completesName && current === 'unknown' ? 'ignored' : current,
  );
}
