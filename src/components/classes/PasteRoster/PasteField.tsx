import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';

interface PasteFieldProps {
  text: string;
  error?: string;
  onChangeText(text: string): void;
}

const PLACEHOLDER = 'Paste or type here, for example:\nSam Taylor, 12\nPriya Shah';

export function PasteField({ text, error, onChangeText }: PasteFieldProps): JSX.Element {
  return (
    <Card style={styles.card}>
      <TextField
        label="One student per line"
        placeholder={PLACEHOLDER}
        value={text}
        error={error}
        onChangeText={onChangeText}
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
  card: { flex: 1, padding: 0 },
  field: { flex: 1, gap: SPACING.sm, margin: SPACING.md },
  input: { flex: 1, lineHeight: 24 },
});
