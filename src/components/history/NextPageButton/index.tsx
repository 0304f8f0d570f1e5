import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';

interface NextPageButtonProps {
  query: UseInfiniteQueryResult;
  label: string;
  errorMessage: string;
}

/** Ends a paged list until its last page has loaded. */
export function NextPageButton({
  query,
  label,
  errorMessage,
}: NextPageButtonProps): JSX.Element | null {
  if (query.isSuccess && !query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isError && <FieldError>{errorMessage}</FieldError>}
      <Button
        label={label}
        variant="secondary"
        isBusy={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, padding: SPACING.md },
});
