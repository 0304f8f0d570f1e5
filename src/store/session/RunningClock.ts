import { advanceClock, type SessionClock } from '../../domain/session/sessionClock';
import type { AppStateSource } from '../../services/appState/AppStateSource';
import { getMonotonicMs } from '../../utils/monotonicTime';

/** The session time of a running session. */
export class RunningClock {
  private lastMonotonicMs = getMonotonicMs();
  /** False at first, so that the first reading adds the time since the last save. */
  private wasActive = false;

  constructor(
    private clock: SessionClock,
    private readonly appState: AppStateSource,
  ) {}

  /** Must also be called on each change of `appState`. */
  readClock(): SessionClock {
    const monotonicMs = getMonotonicMs();
    this.clock = advanceClock(this.clock, {
      epochMs: Date.now(),
      monotonicDeltaMs: monotonicMs - this.lastMonotonicMs,
      wasActive: this.wasActive,
    });
    this.lastMonotonicMs = monotonicMs;
    this.wasActive = this.appState.currentState === 'active';
    return this.clock;
  }
}
