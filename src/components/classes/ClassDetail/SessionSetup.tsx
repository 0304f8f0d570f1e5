import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { SPACING } from '../../../theme';
import { Banner } from '../../ui/Banner';
import { GoalCard } from './GoalCard';
import { PlanCard } from './PlanCard';
import { ZoneNamesCard } from './ZoneNamesCard';

interface SessionSetupProps {
  schoolClass: SchoolClass;
  isRunning: boolean;
}

export function SessionSetup({ schoolClass, isRunning }: SessionSetupProps): JSX.Element {
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.cards}>
      {isRunning && (
        <Banner
          icon={Timer}
          title="A lesson is running"
          message="A new plan or goal applies from the next lesson."
        />
      )}
      <PlanCard schoolClass={schoolClass} />
      <GoalCard schoolClass={schoolClass} />
      <ZoneNamesCard schoolClass={schoolClass} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A scroll view clips its content, so it extends past the cards to include their shadows.
  scrollView: { marginBottom: -SPACING.md, marginHorizontal: -SPACING.sm },
  cards: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.sm },
});
