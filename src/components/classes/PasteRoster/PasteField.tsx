import type { JSX } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';

interface PasteFieldProps {
  text: string;
  error?: string;
  onChangeText(text: string): void;
  style: StyleProp<ViewStyle>;
}

const EXAMPLE = 'Sam Taylor, 12\nPriya Shah';

export function PasteField({ text, error, onChangeText, style }: PasteFieldProps): JSX.Element {
  const { isCompact } = useBreakpoints();

  function handleChange(changedText: string): void {
    // Only a paste adds several lines at once. The keyboard would cover its preview.
    if (changedText.split('\n').length > text.split('\n').length + 1) {
      Keyboard.dismiss();
    }
    onChangeText(changedText);
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard, style]}>
      {!isCompact && (
        <AppText variant="subheading" role="heading">
          Your list
        </AppText>
      )}
      <TextField
        label="One student per line"
        hidesLabel={!isCompact}
        placeholder={isCompact ? EXAMPLE : `One student per line, such as:\n${EXAMPLE}`}
        value={text}
        error={error}
        onChangeText={handleChange}
        autoCapitalize="words"
        autoFocus
        multiline
        textAlignVertical="top"
        containerStyle={styles.field}
        style={styles.input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  compactCard: { padding: SPACING.compact },
  field: { flex: 1 },
  input: { flex: 1, lineHeight: 24 },
});
