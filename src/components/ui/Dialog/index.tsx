import type { LucideIcon } from 'lucide-react-native';
import { useContext, useEffect, type JSX, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { DismissHandlerContext } from './DialogModal';
import { DialogTitleBar } from './DialogTitleBar';

export interface DialogProps {
  title: string;
  icon?: LucideIcon;
  message?: string;
  /** One row of equal buttons. It stays in view while `children` scroll. */
  actions?: ButtonProps[];
  /** For a dialog that asks no question: a title bar with Close replaces the centred header. */
  hasCloseButton?: boolean;
  /** Shown before the title, in the title bar. */
  avatar?: ReactNode;
  /** Handles Close, Android Back and a tap on the backdrop. By default they close the dialog. */
  onDismiss?(): void;
  /** When false, Android Back and a tap on the backdrop have no effect. */
  isDismissible?: boolean;
  isWide?: boolean;
  /** Stays in view above `actions`, for the result of one of them. */
  notice?: ReactNode;
  children?: ReactNode;
}

/** A centred card. Pass it, or a component that renders it, to `useDialog().openDialog`. */
export function Dialog({
  title,
  icon,
  message,
  actions = [],
  hasCloseButton = false,
  avatar,
  onDismiss,
  isDismissible = true,
  isWide = false,
  notice,
  children,
}: DialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const dismissHandler = useContext(DismissHandlerContext);
  const handleDismiss = onDismiss ?? closeDialog;

  useEffect(() => {
    if (dismissHandler) {
      dismissHandler.current = isDismissible ? handleDismiss : null;
    }
  }, [dismissHandler, handleDismiss, isDismissible]);

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      {hasCloseButton && (
        <DialogTitleBar title={title} subtitle={message} avatar={avatar} onClose={handleDismiss} />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, hasCloseButton && styles.bodyBelowBar]}
      >
        {!hasCloseButton && (
          <View style={styles.header}>
            {icon && <IconBadge icon={icon} />}
            <AppText variant="heading" role="heading" align="center" style={styles.headerText}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary" align="center" style={styles.headerText}>
                {message}
              </AppText>
            )}
          </View>
        )}
        {children}
      </ScrollView>
      {notice && <View style={styles.notice}>{notice}</View>}
      <View style={actions.length > 0 ? styles.actions : styles.bottomPadding}>
        {actions.map(action => (
          <Button key={action.label} style={styles.action} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxWidth: 420, padding: 0, width: '100%' },
  wideCard: { maxWidth: 620 },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  bodyBelowBar: { paddingTop: 0 },
  header: { alignItems: 'center', gap: SPACING.sm },
  headerText: { alignSelf: 'stretch' },
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  bottomPadding: { height: SPACING.md },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
