import { useMemo, useState } from 'react';
import { listEarlierEnds, type EarlierEnd } from '../../../domain/session/earlierEnd';
import type { SessionRecording } from '../../../domain/session/session';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useSessionStore } from '../../../hooks/useStores';
import { MINUTE_MS } from '../../../utils/time';

/** The earlier ends of the running session. They are updated each minute, since a dialog can stay open for hours. */
export function useEarlierEnds(initialRecording: SessionRecording): EarlierEnd[] {
  const getRecording = useSessionStore(state => state.getRecording);
  const elapsedMinutes = useLiveSession(session => Math.floor(session.elapsedMs / MINUTE_MS));
  const [snapshot, setSnapshot] = useState({ elapsedMinutes, recording: initialRecording });

  if (snapshot.elapsedMinutes !== elapsedMinutes) {
    setSnapshot({ elapsedMinutes, recording: getRecording() ?? snapshot.recording });
  }
  return useMemo(() => listEarlierEnds(snapshot.recording), [snapshot.recording]);
}
