import { visitBackup } from './visitBackup';
import { visitClasses } from './visitClasses';
import { visitGetReady } from './visitGetReady';
import { visitHistory } from './visitHistory';
import { visitPlans } from './visitPlans';
import { visitProjector } from './visitProjector';
import { visitSession } from './visitSession';
import { visitSettings } from './visitSettings';
import { visitStrapCheck } from './visitStrapCheck';
import { visitStraps } from './visitStraps';
import { visitSummary } from './visitSummary';

/** Together these open every screen. Each starts on the Classes tab, with the samples loaded. */
export const SCREEN_SEQUENCES = {
  visitClasses,
  visitPlans,
  visitStraps,
  visitGetReady,
  visitStrapCheck,
  visitSession,
  visitProjector,
  visitHistory,
  visitSummary,
  visitSettings,
  visitBackup,
};
