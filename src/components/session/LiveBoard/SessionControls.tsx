import { useNavigation } from '@react-navigation/native';
import Presentation from 'lucide-react-native/icons/presentation';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { SPACING } from '../../../theme';
import { Button, type ButtonProps } from '../../ui/Button';
import { useEndPrompt } from '../EndSessionDialog/useEndPrompt';
import { RateAllBar } from '../RateAllBar';

export function SessionControls(): JSX.Element {
  const navigation = useNavigation();
  const handleEnd = useEndPrompt();
  const { openBoard } = useSessionNavigation();
  const { isCompact, fitsOneRow } = useBreakpoints();

  const actions: ButtonProps[] = [
    { label: 'Pulse Check', icon: Timer, onPress: () => navigation.navigate('PulseCheck') },
    { label: 'Wall board', icon: Presentation, onPress: () => openBoard('wall') },
    { label: 'End lesson', icon: Square, variant: 'primary', onPress: handleEnd },
  ];

  return (
    <View style={fitsOneRow ? styles.oneRow : styles.twoRows}>
      <RateAllBar style={fitsOneRow && styles.rateAll} />
      <View style={styles.actions}>
        {actions.map(({ icon, ...action }) => (
          <Button
            key={action.label}
            variant="secondary"
            icon={isCompact ? undefined : icon}
            isCompact={isCompact}
            style={!fitsOneRow && styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', gap: SPACING.md, justifyContent: 'space-between' },
  twoRows: { gap: SPACING.sm },
  rateAll: { flex: 1, maxWidth: 600 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
