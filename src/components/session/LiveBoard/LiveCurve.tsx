import { memo, startTransition, useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStudentCurve } from '../../../domain/results/studentCurve';
import { getEffectiveSamples } from '../../../domain/session/effectiveSamples';
import type { Sample } from '../../../domain/session/sample';
import { findParticipant } from '../../../domain/session/session';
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
  const { maxHr, hasBpm, refreshCount } = useParticipant(studentId, (participant, nowMs) => ({
    maxHr: participant.maxHr,
    hasBpm: participant.progress.peakBpm > 0,
    refreshCount: Math.floor(nowMs / REFRESH_INTERVAL_MS),
  }));
  const [{ samples, elapsedMs }, setSnapshot] = useState({ samples: [] as Sample[], elapsedMs: 0 });

  useEffect(() => {
    const recording = getRecording();
    const participant = recording && findParticipant(recording.session, studentId);
    if (participant) {
      startTransition(() =>
        setSnapshot({
          samples: getEffectiveSamples(recording, participant),
          elapsedMs: recording.session.elapsedMs,
        }),
      );
    }
  }, [getRecording, refreshCount, studentId]);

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

const styles = StyleSheet.create({
  withoutAxis: { marginLeft: -Y_AXIS_WIDTH },
});
