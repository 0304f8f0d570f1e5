import type { JSX } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../ui/AppText';

interface MinutesFigureProps {
  seconds: number;
  caption: string;
}

/** The `trailing` content of a `TotalsRow` that ends in a time. */
export function MinutesFigure({ seconds, caption }: MinutesFigureProps): JSX.Element {
  const { formatMinutes } = useFormatters();
  return (
    <>
      <AppText variant="heading" size={16}>
        {formatMinutes(seconds)} min
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </>
  );
}
