import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { JSX } from 'react';
import type { ImportPlan } from '../../../domain/roster/import/planImport';
import { MAX_PARSED_LINE_COUNT, type PastedTable } from '../../../domain/roster/paste/parseTable';
import { formatCount } from '../../../utils/format';
import { InlineNotice } from '../../ui/InlineNotice';

interface ImportNoticesProps {
  table: PastedTable;
  plan: ImportPlan;
}

/** A flagged row from this index on can be out of view. */
const VISIBLE_ROW_COUNT = 5;

/** What the rows do not show. */
export function ImportNotices({ table, plan }: ImportNoticesProps): JSX.Element {
  const flaggedRow = plan.rows.find(row => row.status === 'flagged');
  const missingNames = plan.missingStudents.map(student => student.displayName).join(', ');
  return (
    <>
      {table.skippedLineCount > 0 && (
        <InlineNotice
          icon={Info}
          text={`Skipped ${formatCount(table.skippedLineCount, 'line')} above the header row`}
        />
      )}
      {table.unparsedLines.length > 0 && (
        <InlineNotice
          icon={TriangleAlert}
          text={`Only the first ${MAX_PARSED_LINE_COUNT} lines are read. Paste one class at a time.`}
        />
      )}
      {flaggedRow && plan.rows.indexOf(flaggedRow) >= VISIBLE_ROW_COUNT && (
        <InlineNotice
          icon={TriangleAlert}
          text={`Line ${flaggedRow.lineNumber}, further down: ${flaggedRow.reason}`}
        />
      )}
      {missingNames !== '' && (
        <InlineNotice
          icon={UserMinus}
          text={`Not in this list, and kept in the class: ${missingNames}`}
        />
      )}
    </>
  );
}
