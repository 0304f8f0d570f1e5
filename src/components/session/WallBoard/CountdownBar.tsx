import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import type { Countdown } from '../../../domain/session/segments';
import { RADII } from '../../../theme';

interface CountdownBarProps extends Countdown {
  isPaused?: boolean;
  color: string;
  height: number;
}

const drainKeyframes = css.keyframes({
  from: { transform: [{ translateX: '0%' }] },
  to: { transform: [{ translateX: '-100%' }] },
});

/** Drains by a CSS animation, with no JavaScript on any frame. With Reduce Motion it moves in steps. */
export function CountdownBar({
  durationMs,
  remainingMs,
  isPaused = false,
  color,
  height,
}: CountdownBarProps): JSX.Element {
  const isAnimated = !useReducedMotion() && !isPaused;
  const elapsedMs = durationMs - remainingMs;
  const translateX = `${(-100 * elapsedMs) / durationMs}%` as const;

  return (
    <View accessible role="img" aria-label="Time left" style={[styles.bar, { height }]}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: color }]} />
      {/* The key restarts the animation from each `elapsedMs`, so it cannot drift from the timer. */}
      <Animated.View
        key={elapsedMs}
        style={[
          styles.fill,
          { backgroundColor: color, transform: [{ translateX }] },
          isAnimated && animationStyles.drain,
          isAnimated && { animationDelay: -elapsedMs, animationDuration: durationMs },
        ]}
      />
    </View>
  );
}

const animationStyles = css.create({
  drain: {
    animationFillMode: 'both',
    animationName: drainKeyframes,
    animationTimingFunction: 'linear',
  },
});

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.pill, overflow: 'hidden' },
  track: { opacity: 0.2 },
  fill: { borderRadius: RADII.pill, flex: 1 },
});
