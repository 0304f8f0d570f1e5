import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { View } from 'react-native';
import type { StudentRow } from '../../../domain/results/sessionReport';
import { getZoneValue, ZONES, type ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme, type TextVariant } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ZoneBar } from '../ZoneBar';
import { ResultColumns } from './ResultColumns';

type ZoneTimes = Pick<StudentRow, 'secondsInZone' | 'mvpaSeconds'>;

interface ResultRowProps {
  name: string;
  /** Null without measured time. */
  times: ZoneTimes | null;
  /** The time that fills the bar. */
  availableSeconds: number;
  sourceLabels: string[];
  zoneNames: ZoneValues<string>;
  /** A row without it is a row of totals. */
  onPress?(): void;
}

export function ResultRow({
  name,
  times,
  availableSeconds,
  sourceLabels,
  zoneNames,
  onPress,
}: ResultRowProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const { formatMinutes } = useFormatters();
  const textVariant = onPress ? 'body' : 'bodyStrong';

  function describeTimes({ secondsInZone, mvpaSeconds }: ZoneTimes): string[] {
    const zoneTexts = ZONES.map(
      zone =>
        `${getZoneValue(zoneNames, zone)} ${formatMinutes(getZoneValue(secondsInZone, zone))}`,
    );
    return [`${formatMinutes(mvpaSeconds)} MVPA minutes`, ...zoneTexts];
  }

  function renderMinutes(seconds: number, variant: TextVariant): JSX.Element {
    return (
      <AppText
        variant={variant}
        size={isNarrow ? 14 : 16}
        align={isNarrow ? 'center' : 'right'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMinutes(seconds)}
      </AppText>
    );
  }

  function renderTimes({ secondsInZone, mvpaSeconds }: ZoneTimes): JSX.Element[] {
    const zoneCells = secondsInZone.map(seconds => renderMinutes(seconds, textVariant));
    return [...zoneCells, renderMinutes(mvpaSeconds, 'heading')];
  }

  const label = [name, ...(times ? describeTimes(times) : []), ...sourceLabels].join(', ');
  const columns = (
    <ResultColumns
      name={
        <AppText variant={textVariant} color={times ? 'text' : 'textSecondary'}>
          {name}
        </AppText>
      }
      bar={times && <ZoneBar secondsInZone={times.secondsInZone} totalSeconds={availableSeconds} />}
      minutes={times ? renderTimes(times) : []}
      sources={
        <AppText variant="caption" color="textSecondary" align={isNarrow ? 'right' : 'left'}>
          {sourceLabels.join(', ')}
        </AppText>
      }
      chevron={onPress && <ChevronRight color={colors.textSecondary} size={16} />}
    />
  );

  return onPress ? (
    <AppPressable aria-label={label} onPress={onPress}>
      {columns}
    </AppPressable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {columns}
    </View>
  );
}
