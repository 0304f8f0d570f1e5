import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { Button, type ButtonProps } from '../Button';
import { Dialog, type DialogProps } from '../Dialog';

interface MenuDialogProps extends Pick<DialogProps, 'title' | 'icon' | 'message'> {
  /** Choosing an item closes the menu. */
  items: ButtonProps[];
}

export function MenuDialog({ items, ...dialogProps }: MenuDialogProps): JSX.Element {
  const { closeDialog } = useDialog();

  function handleSelect(item: ButtonProps): void {
    closeDialog();
    item.onPress();
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[{ label: 'Close', variant: 'secondary', onPress: closeDialog }]}
    >
      <View style={styles.items}>
        {items.map((item, index) => (
          <Button key={index} variant="secondary" {...item} onPress={() => handleSelect(item)} />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  items: { gap: SPACING.sm },
});
