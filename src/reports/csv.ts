import Papa from 'papaparse';
import type { MeasurementSource } from '../domain/session/sample';
import { SOURCE_LABELS } from './sessionText';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/**
 * RFC 4180 text. A string that a spreadsheet would evaluate as a formula gets a leading apostrophe.
 */
export function formatCsv(rows: (string | number)[][]): string {
  const text = Papa.unparse(rows, { escapeFormulae: true, newline: LINE_END });
  return BYTE_ORDER_MARK + text + LINE_END;
}

/** "strap + observed", or "absent". */
export function formatSourcesCell(sources: MeasurementSource[], isAbsent: boolean): string {
  const labels = sources.map(source => SOURCE_LABELS[source].toLowerCase());
  return isAbsent ? 'absent' : labels.join(' + ');
}
