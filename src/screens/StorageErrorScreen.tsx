import type { JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  describeStorageError,
  type CollectionReset,
} from '../components/app/StorageError/describeStorageError';
import { EraseDataDialog } from '../components/settings/EraseDataDialog';
import { Button } from '../components/ui/Button';
import { ErrorState } from '../components/ui/ErrorState';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { TextButton } from '../components/ui/TextButton';
import { TypedConfirmDialog } from '../components/ui/TypedConfirmDialog';
import { useDialog } from '../hooks/useDialog';
import { removeCollections } from '../services/storage/collectionKeys';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { UnreadableValueError } from '../services/storage/storageErrors';

interface StorageErrorScreenProps {
  error: unknown;
  storage: KeyValueStorage;
  onRetry(): void;
}

export function StorageErrorScreen({
  error,
  storage,
  onRetry,
}: StorageErrorScreenProps): JSX.Element {
  const { openDialog } = useDialog();
  const { title, message, reset } = describeStorageError(error);

  function handleReset({ label, consequence, collections }: CollectionReset): void {
    openDialog(
      <TypedConfirmDialog
        title={`${label}?`}
        message={`${consequence} Your classes and lessons are kept.`}
        expectedText="RESET"
        confirmLabel="Reset"
        failureMessage="Couldn't reset it. Check the free storage space."
        onConfirm={() => removeCollections(storage, collections).then(onRetry)}
      />,
    );
  }

  function handleErase(): void {
    openDialog(<EraseDataDialog onConfirm={() => storage.clear().then(onRetry)} />);
  }

  return (
    <ScreenBackground>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <ErrorState
          title={title}
          message={`${message} Nothing has been changed.`}
          onRetry={onRetry}
        >
          {reset && (
            <Button label={reset.label} variant="secondary" onPress={() => handleReset(reset)} />
          )}
          {error instanceof UnreadableValueError && (
            <TextButton label="Erase all data" color="danger" onPress={handleErase} />
          )}
        </ErrorState>
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
