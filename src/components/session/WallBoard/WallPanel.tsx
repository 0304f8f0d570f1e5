import type { JSX, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LINE_HEIGHT_RATIO, RADII, SPACING } from '../../../theme';
import { useWallScale } from './useWallSize';

interface WallPanelProps {
  backgroundColor: string;
  /** Returns the bar below `children`, with the given height. */
  renderBar(height: number): ReactNode;
  style?: StyleProp<ViewStyle>;
  /** One row of text. */
  children: ReactNode;
}

export const PANEL_TEXT_SIZE = 34;
export const PANEL_HEADLINE_SIZE = 64;
const BAR_HEIGHT = 32;

export function WallPanel({
  backgroundColor,
  renderBar,
  style,
  children,
}: WallPanelProps): JSX.Element {
  const scale = useWallScale();
  const panelStyle = {
    backgroundColor,
    borderRadius: RADII.lg * scale,
    paddingBottom: SPACING.lg * scale,
    paddingHorizontal: SPACING.lg * scale,
    paddingTop: SPACING.sm * scale,
  };
  // A fixed height, so that a change of text moves no tile.
  const textHeight = (PANEL_HEADLINE_SIZE * LINE_HEIGHT_RATIO + SPACING.sm) * scale;

  return (
    <View style={[panelStyle, style]}>
      <View style={[styles.textArea, { height: textHeight }]}>
        <View style={[styles.textRow, { gap: SPACING.compact * scale }]}>{children}</View>
      </View>
      {renderBar(BAR_HEIGHT * scale)}
    </View>
  );
}

const styles = StyleSheet.create({
  textArea: { justifyContent: 'center' },
  textRow: { alignItems: 'baseline', flexDirection: 'row' },
});
