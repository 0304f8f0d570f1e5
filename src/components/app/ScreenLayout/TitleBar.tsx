import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING, TEXT_VARIANTS } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { OverlayToast } from '../Toast/OverlayToast';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows the back chevron. */
  onBack?(): void;
  /** Beside the title. On a narrow screen, two or more move to a row of their own. */
  actions?: ButtonProps[];
  /** Shows toasts over the title, for a screen whose controls must not move. */
  showsToast?: boolean;
}

export function TitleBar({
  title,
  subtitle,
  onBack,
  actions = [],
  showsToast,
}: TitleBarProps): JSX.Element {
  const { isNarrow, isWide, isShort, isCompact, screenMargin } = useBreakpoints();
  // A long title wraps instead of losing its end, which can be all that tells two classes apart.
  const isLongTitle = title.length > (isCompact ? 24 : 36);
  const hasActionRow = isNarrow && actions.length > 1;

  return (
    <View style={[styles.bar, isShort && styles.shortBar, { paddingHorizontal: screenMargin }]}>
      <View style={styles.heading}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Back"
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.text}>
          <AppText
            variant={isCompact || (!isWide && actions.length > 2) ? 'title' : 'display'}
            role="heading"
            size={isLongTitle ? TEXT_VARIANTS[isCompact ? 'body' : 'heading'].fontSize : undefined}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
          {showsToast && <OverlayToast />}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={[styles.actions, hasActionRow && styles.actionRow]}>
          {actions.map(action => (
            <Button
              key={action.label}
              isCompact={isNarrow}
              style={hasActionRow && styles.rowAction}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingVertical: 14,
  },
  shortBar: { paddingVertical: SPACING.sm },
  heading: { alignItems: 'center', flexBasis: 140, flexDirection: 'row', flexGrow: 1 },
  backButton: { marginLeft: -SPACING.sm },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, maxWidth: '100%' },
  actionRow: { width: '100%' },
  rowAction: { flexGrow: 1 },
});
