import type { JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  describeStorageError,
  type CollectionReset,
} from '../components/app/StorageError/describeStorageError';
import { RestoreButton } from '../components/settings/Backup/RestoreButton';
import { EraseDataDialog } from '../components/settings/EraseDataDialog';
import { Button } from '../components/ui/Button';
import { ErrorState } from '../components/ui/ErrorState';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { TextButton } from '../components/ui/TextButton';
import { TypedConfirmDialog } from '../components/ui/TypedConfirmDialog';
import { useRecovery } from '../hooks/mutations/useRecovery';
import { useDialog } from '../hooks/useDialog';
import { UnreadableValueError } from '../services/storage/storageErrors';

interface StorageErrorScreenProps {
  error: unknown;
}

export function StorageErrorScreen({ error }: StorageErrorScreenProps): JSX.Element {
  const { reloadStores, resetCollections, eraseUnreadableData } = useRecovery();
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
        onConfirm={() => resetCollections(collections)}
      />,
    );
  }

  function handleErase(): void {
    openDialog(<EraseDataDialog onConfirm={eraseUnreadableData} />);
  }

  return (
    <ScreenBackground>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <ErrorState
          title={title}
          message={`${message} Nothing has been changed.`}
          onRetry={reloadStores}
        >
          {reset && (
            <Button label={reset.label} variant="secondary" onPress={() => handleReset(reset)} />
          )}
          {error instanceof UnreadableValueError && (
            <>
              <RestoreButton />
              <TextButton label="Erase all data" color="danger" onPress={handleErase} />
            </>
          )}
        </ErrorState>
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
