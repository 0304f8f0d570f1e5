import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme, type ColorName } from '../../../theme';
import { useWallScale } from '../WallBoard/useWallSize';

interface SceneCardProps {
  color?: ColorName;
  children: ReactNode;
}

/** A card that fills the `WallSurface`, with `children` in a centred column. */
export function SceneCard({ color = 'panel', children }: SceneCardProps): JSX.Element {
  const { colors } = useTheme();
  const scale = useWallScale();
  const cardStyle = {
    backgroundColor: colors[color],
    borderRadius: RADII.lg * scale,
    gap: SPACING.md * scale,
    margin: SPACING.md * scale,
  };

  return <View style={[styles.card, cardStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
