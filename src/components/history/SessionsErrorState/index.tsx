import type { JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../ui/ErrorState';

interface SessionsErrorStateProps {
  onRetry(): void;
}

/** Replaces a list of sessions. It scrolls, so that its button is within reach in a short window. */
export function SessionsErrorState({ onRetry }: SessionsErrorStateProps): JSX.Element {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ErrorState
        title="Couldn't read your lessons"
        message="Nothing has been changed or deleted."
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
