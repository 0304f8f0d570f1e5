import type { JSX } from 'react';
import type { EarlierEnd } from '../../../domain/session/endSession';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

interface EarlierEndOptionProps {
  earlierEnd: EarlierEnd;
  startedAt: string;
  isDisabled: boolean;
  onEnd(endMs: number): void;
}

const TEXTS_BY_REASON = {
  planned: { event: 'The plan ran out', label: 'End at the planned time' },
  lastMeasurement: { event: 'Effort was last measured', label: 'End at the last measurement' },
};

/** Offers to end a session that was left running at the time when it probably ended. */
export function EarlierEndOption({
  earlierEnd: { reason, endMs },
  startedAt,
  isDisabled,
  onEnd,
}: EarlierEndOptionProps): JSX.Element {
  const { formatTime } = useFormatters();
  const { event, label } = TEXTS_BY_REASON[reason];
  return (
    <>
      <AppText align="center">
        {event} at {formatTime(Date.parse(startedAt) + endMs)}. Ending then leaves out everything
        after it.
      </AppText>
      <Button label={label} variant="accent" isDisabled={isDisabled} onPress={() => onEnd(endMs)} />
    </>
  );
}
