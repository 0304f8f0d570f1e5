import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasLabel, type Strap } from '../../../domain/straps/strap';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/TextButton';
import { LabelAllDialog } from './LabelAllDialog';

interface LabelAllBarProps {
  straps: Strap[];
}

/** Renders nothing unless several of `straps` have no label. */
export function LabelAllBar({ straps }: LabelAllBarProps): JSX.Element | null {
  const { colors } = useTheme();
  const { openDialog } = useDialog();
  const unlabelledStraps = straps.filter(strap => !hasLabel(strap));
  if (unlabelledStraps.length < 2) {
    return null;
  }
  return (
    <View style={[styles.bar, { borderColor: colors.divider }]}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {unlabelledStraps.length} straps have no label
      </AppText>
      <TextButton
        label="Label all"
        onPress={() => openDialog(<LabelAllDialog straps={unlabelledStraps} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
});
