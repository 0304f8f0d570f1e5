import type { JSX } from 'react';
import { View } from 'react-native';
import type { ZoneValues } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { AppText } from '../../ui/AppText';
import { ResultColumns } from './ResultColumns';

interface ResultHeaderProps {
  zoneNames: ZoneValues<string>;
}

/** Hidden from screen readers, because each row's label names its own columns. */
export function ResultHeader({ zoneNames }: ResultHeaderProps): JSX.Element {
  const { isNarrow } = useBreakpoints();

  function renderLabel(label: string, align: 'left' | 'center' | 'right'): JSX.Element {
    return (
      <AppText variant="label" color="textSecondary" align={align} numberOfLines={1}>
        {label}
      </AppText>
    );
  }

  return (
    <View aria-hidden>
      <ResultColumns
        name={!isNarrow && renderLabel('Minutes per zone', 'left')}
        minutes={[...zoneNames, 'MVPA'].map(label =>
          renderLabel(label, isNarrow ? 'center' : 'right'),
        )}
        sources={renderLabel('Source', 'left')}
      />
    </View>
  );
}
