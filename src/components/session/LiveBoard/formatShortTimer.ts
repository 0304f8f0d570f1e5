import { formatTimer } from '../../../utils/format';

/** "3:20" */
export function formatShortTimer(totalSeconds: number): string {
  return formatTimer(totalSeconds).replace(/^0/, '');
}
