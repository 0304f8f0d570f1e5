import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type Dispatch, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import type { PulseFormAction } from './pulseForm';
import { usePulseLayout } from './usePulseLayout';

interface KeypadProps {
  studentName: string;
  /** Highlights the key that the form waits for. */
  expectedAction?: PulseFormAction['type'];
  dispatch: Dispatch<PulseFormAction>;
}

interface Key {
  /** A key with an `icon` appends the student's name, so that a double tap acts on one student. */
  label: string;
  /** Shown instead of `label`. */
  icon?: LucideIcon;
  action: PulseFormAction;
}

const DELETE_KEY: Key = { label: 'Delete for', icon: Delete, action: { type: 'deleteDigit' } };
const NEXT_KEY: Key = {
  label: 'Next student after',
  icon: ArrowRight,
  action: { type: 'selectNextRow' },
};

const TALL_KEY_ROWS = [
  createDigitKeys('123'),
  createDigitKeys('456'),
  createDigitKeys('789'),
  [DELETE_KEY, ...createDigitKeys('0'), NEXT_KEY],
];
const WIDE_KEY_ROWS = [
  [...createDigitKeys('12345'), DELETE_KEY],
  [...createDigitKeys('67890'), NEXT_KEY],
];

/**
 * Replaces the system keyboard, which covers half of the list on an iPad and has no return key on
 * an iPhone's number pad.
 */
export const Keypad = memo(function KeypadView({
  studentName,
  expectedAction,
  dispatch,
}: KeypadProps): JSX.Element {
  const { colors } = useTheme();
  const { isSideBySide, isCompact, spacing } = usePulseLayout();
  const keyRows = isSideBySide && !isCompact ? TALL_KEY_ROWS : WIDE_KEY_ROWS;
  const gapStyle = { gap: spacing / 2 };

  return (
    <View style={[styles.keypad, gapStyle]}>
      {keyRows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, gapStyle]}>
          {keys.map(({ label, icon: Icon, action }) => (
            <AppPressable
              key={label}
              aria-label={Icon ? `${label} ${studentName}` : label}
              onPress={() => dispatch(action)}
              style={[
                styles.key,
                !isSideBySide && !isCompact && styles.largeKey,
                { backgroundColor: action.type === expectedAction ? colors.accent : colors.muted },
              ]}
            >
              {Icon ? (
                <Icon
                  color={action.type === expectedAction ? colors.onAccent : colors.text}
                  size={isCompact ? 24 : 32}
                />
              ) : (
                <AppText variant={isCompact ? 'title' : 'display'} allowFontScaling={false}>
                  {label}
                </AppText>
              )}
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
});

function createDigitKeys(digits: string): Key[] {
  return Array.from(digits, digit => ({ label: digit, action: { type: 'typeDigit', digit } }));
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1 },
  row: { flexDirection: 'row', flexGrow: 1 },
  key: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  largeKey: { minHeight: 60 },
});
