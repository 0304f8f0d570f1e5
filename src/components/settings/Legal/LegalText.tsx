import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import type { LegalSection } from './legalPages';

interface LegalTextProps {
  sections: LegalSection[];
}

export function LegalText({ sections }: LegalTextProps): JSX.Element {
  // Focusable, so that a hardware keyboard can scroll it.
  return (
    <View tabIndex={0} style={styles.sections}>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="subheading" role="heading">
            {heading}
          </AppText>
          <AppText color="textSecondary" selectable style={styles.paragraph}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg },
  section: { gap: SPACING.xs },
  paragraph: { lineHeight: 24 },
});
