import type { JSX } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GoalPanel } from '../components/session/WallBoard/GoalPanel';
import { InitialsGrid } from '../components/session/WallBoard/InitialsGrid';
import { LongPressArea } from '../components/session/WallBoard/LongPressArea';
import { TeacherControlsDialog } from '../components/session/WallBoard/TeacherControlsDialog';
import { useBackNavigationLock } from '../components/session/WallBoard/useBackNavigationLock';
import { useWallBoardModel } from '../components/session/WallBoard/useWallBoardModel';
import { ZoneMixCard } from '../components/session/WallBoard/ZoneMixCard';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { hasExpiringHold } from '../domain/session/observation';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useDialog } from '../hooks/useDialog';
import { useLiveSession } from '../hooks/useLiveSession';
import { SPACING } from '../theme';

/** Students see this screen. It has no `ScreenFrame`, so no banner or toast can appear on it. */
export function WallBoardScreen(): JSX.Element {
  const { width, height } = useWindowDimensions();
  const { isShort, screenMargin } = useBreakpoints();
  const { openDialog } = useDialog();
  const { mvpaMinutes, goalMinutes, zoneNames, slices, tiles } = useWallBoardModel();
  const offersRenewal = useLiveSession(hasExpiringHold);
  useBackNavigationLock();
  const defaultPurpose = slices.some(({ zone }) => zone !== null) ? 'controls' : 'rating';
  const isLandscape = width > height;
  const hasTiles = tiles.length > 0;
  // The tiles take most of the window's long side, and leave the zone mix a strip across it.
  const isZoneMixWide = hasTiles ? !isLandscape || isShort : isLandscape;

  return (
    <ScreenBackground>
      <StatusBar hidden />
      <LongPressArea
        purpose={offersRenewal ? 'renewal' : defaultPurpose}
        onLongPress={() => openDialog(<TeacherControlsDialog />)}
      >
        <View style={[styles.board, { marginHorizontal: screenMargin }]}>
          <GoalPanel mvpaMinutes={mvpaMinutes} goalMinutes={goalMinutes} />
          <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
            <ZoneMixCard
              slices={slices}
              zoneNames={zoneNames}
              isLarge={!hasTiles}
              isHorizontal={isZoneMixWide}
            />
            {hasTiles && <InitialsGrid tiles={tiles} zoneNames={zoneNames} />}
          </View>
        </View>
      </LongPressArea>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.md, marginTop: SPACING.md },
  panes: { flex: 1, gap: SPACING.md },
  landscapePanes: { flexDirection: 'row' },
});
