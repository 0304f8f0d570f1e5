import { compareText } from '../../utils/text';
import type { SchoolClass } from '../roster/schoolClass';
import { hasLoan, type StudentStrap } from './studentStraps';

export interface WallStrapTile {
  id: string;
  /** Undefined when the class hides initials. */
  initials?: string;
  /** Undefined for a strap without a label that may be projected. */
  label?: string;
  isOwn: boolean;
  isReady: boolean;
}

/** What a projector shows during Get ready. It must never gain a name, bpm or alert field. */
export interface WallStrapListModel {
  tiles: WallStrapTile[];
}

/** Lists the present students who have a strap, by initials. `wallLabels` is by strap id. */
export function createWallStrapListModel(
  entries: StudentStrap[],
  wallLabels: Map<string, string>,
  readyStrapIds: string[],
  { hidesInitials }: Pick<SchoolClass, 'hidesInitials'>,
): WallStrapListModel {
  const tiles = entries.flatMap((entry): WallStrapTile | [] => {
    const { student, attendance, strap } = entry;
    if (strap === undefined || attendance !== 'present' || student.isHiddenOnWall) {
      return [];
    }
    return {
      id: student.id,
      initials: hidesInitials ? undefined : student.initials,
      label: wallLabels.get(strap.id),
      isOwn: entry.isOwn && !hasLoan(entry),
      isReady: readyStrapIds.includes(strap.id),
    };
  });
  return { tiles: tiles.sort((left, right) => compareText(getSortKey(left), getSortKey(right))) };
}

function getSortKey({ initials, label }: WallStrapTile): string {
  return initials ?? label ?? '';
}
