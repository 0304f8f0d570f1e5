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
  const { isCompact, isShort } = useBreakpoints();
  const steps = (
    <Card role="list" style={[styles.steps, isShort && styles.column]}>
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
  );

  // In a short window the steps are beside the buttons, which they would push out of view.
  return (
    <View style={styles.container}>
      <View style={styles.column}>
        <View style={[styles.heading, isShort && styles.shortHeading]}>
          <Logo size={isCompact ? 64 : 96} />
          <View style={styles.headingText}>
            <AppText variant={isShort ? 'heading' : 'title'} role="heading" align="center">
              See every student's effort
            </AppText>
            <AppText color="textSecondary" align="center">
              Everything stays on this device.
            </AppText>
          </View>
        </View>
        {!isShort && steps}
        {children}
      </View>
      {isShort && steps}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
  },
  column: { flex: 1, gap: SPACING.compact, maxWidth: 440 },
  heading: { alignItems: 'center', gap: SPACING.compact, justifyContent: 'center' },
  shortHeading: { flexDirection: 'row' },
  headingText: { flexShrink: 1, gap: SPACING.xs },
  steps: { gap: SPACING.md },
  step: { alignItems: 'center', flexDirection: 'row', gap: SPACING.compact },
  stepText: { flex: 1 },
});
