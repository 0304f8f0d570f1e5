import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { ZONES } from '../../../domain/zones';
import { ZONE_COLORS } from '../../../theme';
import { useWallScale } from './useWallSize';

const PIECE_SIZE = 34;
const PIECES_PER_ZONE = 14;
const MAX_DELAY_MS = 3_000;
const MIN_DURATION_MS = 2_200;

const PIECES = ZONES.flatMap(zone =>
  Array.from({ length: PIECES_PER_ZONE }, () => ({
    backgroundColor: ZONE_COLORS[zone].fill,
    left: `${Math.random() * 100}%` as const,
    rotate: `${Math.random() * 180}deg`,
    animationDelay: Math.random() * MAX_DELAY_MS,
    animationDuration: (1 + Math.random()) * MIN_DURATION_MS,
  })),
);

/** Each piece is at the top of a column as tall as the surface, to which the percentages refer. */
const fallKeyframes = css.keyframes({
  from: { transform: [{ translateY: '0%' }] },
  to: { transform: [{ translateY: '120%' }] },
});

/** Falls once over its parent, by CSS animations. Renders nothing with Reduce Motion. */
export const Confetti = memo(function ConfettiView(): JSX.Element | null {
  const height = PIECE_SIZE * useWallScale();

  if (useReducedMotion()) {
    return null;
  }
  return (
    <View testID="confetti" style={[StyleSheet.absoluteFill, styles.area]}>
      {PIECES.map(({ backgroundColor, rotate, ...columnStyle }, index) => (
        <Animated.View key={index} style={[animationStyles.column, columnStyle]}>
          <View style={{ backgroundColor, height, width: height / 2, transform: [{ rotate }] }} />
        </Animated.View>
      ))}
    </View>
  );
});

const animationStyles = css.create({
  column: {
    animationName: fallKeyframes,
    animationTimingFunction: 'ease-in',
    height: '100%',
    position: 'absolute',
    top: '-10%',
  },
});

const styles = StyleSheet.create({
  area: { overflow: 'hidden', pointerEvents: 'none' },
});
