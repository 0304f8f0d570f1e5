import { memo, useDeferredValue, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStudentCurve } from '../../../domain/results/studentCurve';
import { getEffectiveSamples } from '../../../domain/session/effectiveSamples';
import type { Sample } from '../../../domain/session/sample';
import { findParticipant, type SessionRecording } from '../../../domain/session/session';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useParticipant } from '../../../hooks/useParticipant';
import { useSessionStore } from '../../../hooks/useStores';
import { CurvePlot, Y_AXIS_WIDTH } from '../../history/SessionSummary/CurvePlot';

interface LiveCurveProps {
  studentId: string;
}

const REFRESH_INTERVAL_MS = 5_000;

/** The student's curve so far. It starts with the empty zone bands, so that the dialog opens at once. */
export const LiveCurve = memo(function LiveCurveView({ studentId }: LiveCurveProps): JSX.Element {
  const getRecording = useSessionStore(state => state.getRecording);
  const thresholds = useLiveSession(session => session.thresholds);
  const { maxHr, hasBpm } = useParticipant(studentId, (participant, nowMs) => ({
    maxHr: participant.maxHr,
    hasBpm: participant.progress.peakBpm > 0,
    // The samples are not part of the store's state. A change of this count reads them again.
    refreshCount: Math.floor(nowMs / REFRESH_INTERVAL_MS),
  }));
  const isMounted = useDeferredValue(true, false);
  const recording = isMounted ? getRecording() : undefined;
  const samples = recording ? getStudentSamples(recording, studentId) : [];
  const elapsedMs = recording?.session.elapsedMs ?? 0;

  return (
    <View style={!hasBpm && styles.withoutAxis}>
      <CurvePlot
        curve={getStudentCurve(samples, maxHr, { thresholds, elapsedMs })}
        endMs={elapsedMs}
        hasBpmAxis={hasBpm}
      />
    </View>
  );
});

function getStudentSamples(recording: SessionRecording, studentId: string): Sample[] {
  const participant = findParticipant(recording.session, studentId);
  return participant ? getEffectiveSamples(recording, participant) : [];
}

const styles = StyleSheet.create({
  withoutAxis: { marginLeft: -Y_AXIS_WIDTH },
});
