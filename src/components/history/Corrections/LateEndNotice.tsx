import { useMemo, type JSX } from 'react';
import { correctEndTime } from '../../../domain/session/corrections';
import { listEarlierEnds } from '../../../domain/session/earlierEnd';
import type { Session } from '../../../domain/session/session';
import { useCorrection } from '../../../hooks/mutations/useCorrection';
import { useChartData } from '../../../hooks/queries/useChartData';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatSessionTime } from '../../../reports/sessionText';
import { formatDuration } from '../../../utils/format';
import { CorrectionNotice } from './CorrectionNotice';

interface LateEndNoticeProps {
  session: Session;
}

/** Offers the end of the measurements as the end time of a session that was left running. */
export function LateEndNotice({ session }: LateEndNoticeProps): JSX.Element | null {
  const formatters = useFormatters();
  const applyCorrection = useCorrection(session);
  const recording = useChartData(session).data?.recording;
  const gap = useMemo(
    () => recording && listEarlierEnds(recording).find(({ reason }) => reason === 'gap'),
    [recording],
  );

  if (gap === undefined) {
    return null;
  }
  return (
    <CorrectionNotice
      text={`Measuring stopped at ${formatSessionTime(session, gap.endMs, formatters)}, ${formatDuration(gap.omittedMs)} before the lesson ended`}
      actionLabel="End it then"
      onPress={() => applyCorrection(stored => correctEndTime(stored, gap.endMs))}
    />
  );
}
