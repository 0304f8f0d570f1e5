import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../components/app/ScreenFrame';
import { SessionControls } from '../components/session/LiveBoard/SessionControls';
import { SessionHeader } from '../components/session/LiveBoard/SessionHeader';
import { StudentGrid } from '../components/session/LiveBoard/StudentGrid';
import { UnsavedPulseBanner } from '../components/session/LiveBoard/UnsavedPulseBanner';
import { useTileSelection } from '../components/session/LiveBoard/useTileSelection';
import { BluetoothBanner } from '../components/straps/BluetoothBanner';
import { RotationNotice } from '../components/straps/RotationNotice';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme';

export function LiveBoardScreen(): JSX.Element {
  const { screenMargin } = useBreakpoints();
  const selection = useTileSelection();

  return (
    <ScreenFrame hasOwnToast footer={<SessionControls selection={selection} />}>
      <View style={[styles.header, { marginHorizontal: screenMargin }]}>
        <SessionHeader />
        <BluetoothBanner />
        <UnsavedPulseBanner />
        <RotationNotice />
      </View>
      <StudentGrid selection={selection} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginTop: SPACING.compact },
});
