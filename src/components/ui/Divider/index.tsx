import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

export function Divider(): JSX.Element {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
