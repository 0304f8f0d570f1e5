import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../components/app/ScreenFrame';
import { SessionControls } from '../components/session/LiveBoard/SessionControls';
import { SessionHeader } from '../components/session/LiveBoard/SessionHeader';
import { StudentGrid } from '../components/session/LiveBoard/StudentGrid';
import { BluetoothBanner } from '../components/straps/BluetoothBanner';
import { RotationNotice } from '../components/straps/RotationNotice';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme';

export function LiveBoardScreen(): JSX.Element {
  const { screenMargin } = useBreakpoints();
  return (
    <ScreenFrame footer={<SessionControls />}>
      <View style={[styles.header, { marginHorizontal: screenMargin }]}>
        <SessionHeader />
        <BluetoothBanner />
        <RotationNotice />
      </View>
      <StudentGrid />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginTop: SPACING.compact },
});
