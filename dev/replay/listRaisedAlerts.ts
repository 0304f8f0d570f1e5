import type { AlertType } from '../../src/domain/session/alert';
import type { AlertToggles } from '../../src/domain/session/alertRules';
import { advanceSession, createLiveSession } from '../../src/domain/session/liveSession';
import type { SessionRecording } from '../../src/domain/session/session';
import { MAX_SESSION_MS } from '../../src/domain/session/sessionClock';
import { groupItems, mapValues } from '../../src/utils/collections';
import { SECOND_MS } from '../../src/utils/time';

export interface RaisedAlert {
  studentId: string;
  type: AlertType;
  /** The first whole second of the session at which the board shows the alert. */
  seconds: number;
}

/** Advances the session once a second, as the app does. No alert is acknowledged. */
export function listRaisedAlerts(
  { session, samples }: SessionRecording,
  endMs: number,
  alertsEnabled: AlertToggles,
): RaisedAlert[] {
  const samplesBySecond = mapValues(samples, studentSamples =>
    groupItems(studentSamples, ({ t }) => Math.ceil(t / SECOND_MS)),
  );
  const alertsByEpisode = new Map<string, RaisedAlert>();
  let liveSession = createLiveSession({ session, samples: {} });

  for (let seconds = 0; seconds * SECOND_MS <= Math.min(endMs, MAX_SESSION_MS); seconds += 1) {
    const newSamples = mapValues(samplesBySecond, groups => groups.get(seconds) ?? []);
    liveSession = advanceSession(liveSession, newSamples, seconds * SECOND_MS, alertsEnabled);
    for (const { studentId, alerts } of liveSession.participants) {
      for (const { type, raisedAt } of alerts) {
        const episodeKey = `${studentId}:${type}:${raisedAt}`;
        if (!alertsByEpisode.has(episodeKey)) {
          alertsByEpisode.set(episodeKey, { studentId, type, seconds });
        }
      }
    }
  }
  return [...alertsByEpisode.values()];
}
