import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRadioStore } from '../../hooks/useStores';
import { SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';

/** Renders nothing unless the straps share the connections by rotation. */
export function RotationNotice(): JSX.Element | null {
  const { colors } = useTheme();
  const intervalSeconds = useRadioStore(state => state.rotationIntervalSeconds);
  if (intervalSeconds === null) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <RefreshCw color={colors.textSecondary} size={14} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        Straps are taking turns. Each updates about every {intervalSeconds} s.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
