import type { JSX } from 'react';
import { EraseDataDialog } from '../components/EraseDataDialog';
import { ErrorState } from '../components/ErrorState';
import { ScreenBackground } from '../components/ScreenBackground';
import { TextButton } from '../components/TextButton';
import { useDialog } from '../hooks/useDialog';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { NewerSchemaError, UnreadableValueError } from '../services/storage/storageErrors';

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

  function handleErase(): void {
    // If the erasure fails, the retry returns to this screen.
    openDialog(<EraseDataDialog onConfirm={() => storage.clear().then(onRetry, onRetry)} />);
  }

  return (
    <ScreenBackground>
      <ErrorState {...describeError(error)} onRetry={onRetry}>
        {error instanceof UnreadableValueError && (
          <TextButton label="Erase all data" color="danger" onPress={handleErase} />
        )}
      </ErrorState>
    </ScreenBackground>
  );
}

function describeError(error: unknown): { title: string; message: string } {
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Update Rallybeat',
      message:
        'Your data was saved by a newer version. Update the app to open it. Nothing has been changed.',
    };
  }
  const cause =
    error instanceof UnreadableValueError
      ? `The saved item "${error.key}" is damaged.`
      : "The device's storage didn't respond. If this continues, restart the device.";
  return { title: "Couldn't read your data", message: `${cause} Nothing has been changed.` };
}
