import { useState, type JSX } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { changePulseRate, createPulseTiming } from '../../../utils/pulseTiming';

interface PulsingViewProps {
  bpm: number;
  style: ViewStyle;
}

const beatKeyframes = css.keyframes({
  '0%': { transform: [{ scale: 1 }], opacity: 1 },
  '25%': { transform: [{ scale: 1.12 }], opacity: 0.7 },
  '100%': { transform: [{ scale: 1 }], opacity: 1 },
});

/** A CSS animation, which Reanimated runs without JavaScript on any frame. */
export function PulsingView({ bpm, style }: PulsingViewProps): JSX.Element {
  const [timing, setTiming] = useState(() => createPulseTiming(bpm, Date.now()));
  if (timing.bpm !== bpm) {
    setTiming(changePulseRate(timing, bpm, Date.now()));
  }

  return (
    <Animated.View
      style={[
        style,
        styles.beat,
        { animationDelay: timing.delayMs, animationDuration: timing.durationMs },
      ]}
    />
  );
}

const styles = css.create({
  beat: {
    animationIterationCount: 'infinite',
    animationName: beatKeyframes,
    animationTimingFunction: 'ease-out',
  },
});
