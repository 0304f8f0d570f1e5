/** Builds a pattern for a whole `foldText` result, from alternatives with spaces between them. */
export function createPattern(alternatives: string): RegExp {
  return new RegExp(`^(?:${foldText(alternatives).trim().split(/\s+/).join('|')})$`);
}

/** Lower case, without accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

/** True if more than half of the cells that are not blank pass `test`. */
export function isMostly(cells: string[], test: RegExp | ((cell: string) => boolean)): boolean {
  const values = cells.filter(Boolean);
  const matches = values.filter(value => (test instanceof RegExp ? test.test(value) : test(value)));
  return matches.length * 2 > values.length;
}

/** What exports write for a missing value. "Na" and "Null" are names, so letter case counts. */
const MISSING_VALUE = /^(?:[-–—?.]+|#?[Nn]\/[Aa]|NULL|null|\\N|#[A-Z]+[!?])$/;

/** Captures the years of "age 12", "12 yrs", "12y 3m", "12 años" and a spreadsheet's "12.00". */
export const AGE_VALUE =
  /^(?:aged?:? ?)?(\d{1,3})(?:[.,]0+)?(?: ?(?:y|yrs?|years?|y\/?o|a|años|ans|j|jahre|jaar)\b(?: old)?\.?(?:,? ?\d\d? ?m[a-z]*\.?)?|y\d\d?m)?\.?$/i;

/** Removes a placeholder, single quotes, and the marks that keep a spreadsheet's cell as text. */
export function cleanCell(cell: string): string {
  return MISSING_VALUE.test(cell)
    ? ''
    : cell.replace(/^(?:="(.*)"|['‘](.+)['’]|'(\d+))$/, '$1$2$3');
}
