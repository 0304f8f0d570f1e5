import { isValidRow, parseRoster } from '../../../src/domain/roster/parseRoster';

/** Formats each row as "name", "name (age)" or "name (age) #ID", and a rejected row as its error. */
export function formatRows(text: string, existingNames: string[] = []): string[] {
  return parseRoster(text, existingNames).map(row =>
    isValidRow(row)
      ? [row.displayName, row.age && `(${row.age})`, row.externalId && `#${row.externalId}`]
          .filter(Boolean)
          .join(' ')
      : row.error,
  );
}
