import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FieldError } from '../../ui/FieldError';
import { TextField } from '../../ui/TextField';

interface DefaultAgeFieldProps {
  text: string;
  error?: string;
  onChangeText(text: string): void;
}

const LABEL = 'Age for everyone without one';

export function DefaultAgeField({ text, error, onChangeText }: DefaultAgeFieldProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  // "1" is the start of most ages.
  const isIncomplete = isFocused && text === '1';
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="captionStrong" style={styles.label}>
          {LABEL}
        </AppText>
        <TextField
          label={LABEL}
          hidesLabel
          value={text}
          placeholder="Optional"
          keyboardType="number-pad"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          containerStyle={styles.field}
        />
      </View>
      {error !== undefined && !isIncomplete && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.compact },
  label: { flexShrink: 1 },
  field: { width: 100 },
});
