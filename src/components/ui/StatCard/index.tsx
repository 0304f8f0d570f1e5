import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import type { Stat } from '../../../types/Stat';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface StatCardProps extends Stat {
  /** Gold on navy, for the main figure of a screen. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A headline figure. Screen readers announce it and its caption together. */
export function StatCard({
  value,
  caption,
  note,
  isHighlighted = false,
  style,
}: StatCardProps): JSX.Element {
  const { isWide } = useBreakpoints();
  return (
    <Card accessible variant={isHighlighted ? 'panel' : 'card'} style={[styles.card, style]}>
      <AppText variant={isWide ? 'display' : 'title'} color={isHighlighted ? 'accent' : 'text'}>
        {value}
      </AppText>
      <AppText variant="caption" color={isHighlighted ? 'onPanel' : 'textSecondary'}>
        {caption}
      </AppText>
      {note !== undefined && (
        <AppText variant="captionStrong" color={isHighlighted ? 'onPanel' : 'text'}>
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
