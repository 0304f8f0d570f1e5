import { visitClasses } from './visitClasses';
import { visitHistory } from './visitHistory';
import { visitSession } from './visitSession';
import { visitSettings } from './visitSettings';
import { visitStraps } from './visitStraps';

/** Together these open every screen. Each starts on the Classes tab, with the samples loaded. */
export const SCREEN_SEQUENCES = {
  visitClasses,
  visitStraps,
  visitSession,
  visitHistory,
  visitSettings,
};
