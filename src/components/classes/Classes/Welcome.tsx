import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { Logo } from '../../app/Logo';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';

interface WelcomeProps {
  /** The buttons for the first step. */
  children: ReactNode;
}

const STEPS = [
  { title: 'Create a class', detail: 'A name is all it needs.' },
  { title: 'Add your students', detail: 'Paste your register, or type their names.' },
  {
    title: 'Start a lesson',
    detail: 'Use any Bluetooth heart-rate strap, your own observation or a pulse check.',
  },
];

/** The first launch: the steps to a first session. */
export function Welcome({ children }: WelcomeProps): JSX.Element {
  const { isCompact } = useBreakpoints();
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Logo size={isCompact ? 64 : 96} />
        <AppText variant="title" role="heading" align="center">
          See every student's effort
        </AppText>
        <AppText color="textSecondary" align="center">
          Everything stays on this device.
        </AppText>
      </View>
      <Card role="list" style={styles.steps}>
        {STEPS.map(({ title, detail }, index) => (
          <View key={title} accessible role="listitem" style={styles.step}>
            <IconBadge text={String(index + 1)} />
            <View style={styles.stepText}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    maxWidth: 440,
    width: '100%',
  },
  heading: { alignItems: 'center', gap: SPACING.sm },
  steps: { gap: SPACING.md },
  step: { alignItems: 'center', flexDirection: 'row', gap: SPACING.compact },
  stepText: { flex: 1 },
});
