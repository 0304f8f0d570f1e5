import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';

interface EditableCardProps {
  title: string;
  /** Names the pencil button for screen readers. */
  editLabel: string;
  onEdit(): void;
  children: ReactNode;
}

export function EditableCard({
  title,
  editLabel,
  onEdit,
  children,
}: EditableCardProps): JSX.Element {
  return (
    <Card style={styles.card}>
      <AppText variant="subheading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
      <IconButton
        icon={Pencil}
        accessibilityLabel={editLabel}
        onPress={onEdit}
        style={styles.editButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  title: { paddingRight: SPACING.xl, paddingTop: SPACING.xs },
  editButton: { position: 'absolute', right: 6, top: SPACING.sm },
});
