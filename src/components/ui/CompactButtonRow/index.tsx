import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { Button, type ButtonProps } from '../Button';

interface CompactButtonRowProps {
  actions: ButtonProps[];
}

/** Secondary buttons that fill a row, and wrap when they do not fit. */
export function CompactButtonRow({ actions }: CompactButtonRowProps): JSX.Element {
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="secondary"
          isCompact
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
