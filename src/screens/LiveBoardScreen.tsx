import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { BluetoothBanner } from '../components/BluetoothBanner';
import { LessonControls } from '../components/LiveBoard/LessonControls';
import { LessonHeader } from '../components/LiveBoard/LessonHeader';
import { StudentGrid } from '../components/LiveBoard/StudentGrid';
import { RotationNotice } from '../components/RotationNotice';
import { ScreenFrame } from '../components/ScreenFrame';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme';

export function LiveBoardScreen(): JSX.Element {
  const { screenMargin } = useBreakpoints();
  return (
    <ScreenFrame footer={<LessonControls />}>
      <View style={[styles.header, { marginHorizontal: screenMargin }]}>
        <LessonHeader />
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
