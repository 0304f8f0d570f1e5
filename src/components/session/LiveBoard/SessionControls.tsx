import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getObservableStudentIds } from '../../../domain/session/observation';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { Button, type ButtonProps } from '../../ui/Button';
import { useEndPrompt } from '../EndSessionDialog/useEndPrompt';
import { useWallBoardAction } from '../Projector/useWallBoardAction';
import { RateAllBar } from '../RateAllBar';
import { useIsCrowded } from './useIsCrowded';
import type { TileSelection } from './useTileSelection';

interface SessionControlsProps {
  selection: TileSelection;
}

export function SessionControls({ selection }: SessionControlsProps): JSX.Element {
  const { selectedIds, startSelection, endSelection } = selection;
  const navigation = useNavigation();
  const handleEnd = useEndPrompt();
  const wallBoardAction = useWallBoardAction();
  const { fitsOneRow } = useBreakpoints();
  const isCrowded = useIsCrowded();

  const canRate = useLiveSession(session => getObservableStudentIds(session).length > 0);
  const actions: ButtonProps[] = [
    selectedIds
      ? { label: 'Cancel', icon: X, variant: 'accent', onPress: endSelection }
      : { label: 'Select', icon: ListChecks, isDisabled: !canRate, onPress: startSelection },
    { label: 'Pulse Check', icon: Timer, onPress: () => navigation.navigate('PulseCheck') },
    wallBoardAction,
    { label: 'End lesson', icon: Square, variant: 'primary', onPress: handleEnd },
  ];

  return (
    <View style={fitsOneRow ? styles.oneRow : styles.twoRows}>
      <RateAllBar
        selectedIds={selectedIds}
        onRate={endSelection}
        style={fitsOneRow && styles.rateAll}
      />
      <View style={[styles.actions, isCrowded && styles.compactActions]}>
        {actions.map(({ icon, ...action }) => (
          <Button
            key={action.label}
            variant="secondary"
            icon={isCrowded ? undefined : icon}
            isCompact={isCrowded}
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
  compactActions: { gap: SPACING.xs },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
