import type { JSX } from 'react';
import type { EarlierEnd } from '../../../domain/session/earlierEnd';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatDuration } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

interface EarlierEndOptionProps {
  earlierEnd: EarlierEnd;
  startedAt: string;
  isDisabled: boolean;
  onEnd(endMs: number): void;
}

const OPTIONS_BY_REASON = {
  gap: { event: 'Measuring stopped', label: 'End at the last measurement', variant: 'accent' },
  planned: { event: 'The plan ran out', label: 'End at the planned time', variant: 'secondary' },
} as const;

/** Offers to end a session that has overrun at an earlier time. */
export function EarlierEndOption({
  earlierEnd: { reason, endMs, omittedMs, omittedMeasuredMs },
  startedAt,
  isDisabled,
  onEnd,
}: EarlierEndOptionProps): JSX.Element {
  const { formatTime } = useFormatters();
  const { event, label, variant } = OPTIONS_BY_REASON[reason];
  const measuredText = omittedMeasuredMs > 0 ? formatDuration(omittedMeasuredMs) : 'none';

  return (
    <>
      <AppText align="center">
        {event} at {formatTime(Date.parse(startedAt) + endMs)}. Ending then leaves out{' '}
        {formatDuration(omittedMs)}, {measuredText} of it measured.
      </AppText>
      <Button
        label={label}
        variant={variant}
        isDisabled={isDisabled}
        onPress={() => onEnd(endMs)}
      />
    </>
  );
}
