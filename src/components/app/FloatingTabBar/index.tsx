import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RunningSessionBar } from './RunningSessionBar';

const ACTIVE_CIRCLE_SIZE = 56;

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): JSX.Element {
  const { colors } = useTheme();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="navigation"
      onLayout={event => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <View style={styles.column}>
        <RunningSessionBar />
        <Card role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => {
            const focused = index === state.index;
            const color = focused ? colors.onPrimary : colors.text;
            const icon = descriptors[route.key]?.options.tabBarIcon?.({ focused, color, size: 24 });
            return (
              <AppPressable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={focused}
                onPress={() => navigation.navigate(route.name)}
                style={styles.tab}
              >
                {focused ? (
                  <View style={[styles.circle, { backgroundColor: colors.primary }]}>{icon}</View>
                ) : (
                  <>
                    {icon}
                    <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                      {route.name}
                    </AppText>
                  </>
                )}
              </AppPressable>
            );
          })}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    bottom: 0,
    left: 0,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  column: { gap: SPACING.sm, maxWidth: 560, width: '100%' },
  bar: {
    borderRadius: RADII.xl,
    boxShadow: SHADOWS.floating,
    flexDirection: 'row',
    height: 72,
    padding: 0,
  },
  tab: { alignItems: 'center', flex: 1, gap: SPACING.xs, justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    borderRadius: ACTIVE_CIRCLE_SIZE / 2,
    height: ACTIVE_CIRCLE_SIZE,
    justifyContent: 'center',
    width: ACTIVE_CIRCLE_SIZE,
  },
});
