import {
  ASSIGNMENTS_KEY,
  CLASSES_KEY,
  getCollection,
  SETTINGS_KEY,
  STRAPS_KEY,
  STUDENTS_KEY,
} from '../../../services/storage/collectionKeys';
import { NewerSchemaError, UnreadableValueError } from '../../../services/storage/storageErrors';

/** A recovery action for a damaged collection. It keeps the classes and their sessions. */
export interface CollectionReset {
  label: string;
  consequence: string;
  /** The damaged collection, and those that refer to it. */
  collections: string[];
}

interface StorageErrorDescription {
  title: string;
  message: string;
  reset?: CollectionReset;
}

const CORRUPTION_BY_COLLECTION: Record<string, { cause: string; reset?: CollectionReset }> = {
  [CLASSES_KEY]: { cause: 'The saved list of classes is damaged.' },
  [STUDENTS_KEY]: {
    cause: 'The saved list of students is damaged.',
    reset: {
      label: 'Reset students',
      consequence: 'Every student is removed for good, and past lessons lose their names.',
      collections: [STUDENTS_KEY, ASSIGNMENTS_KEY],
    },
  },
  [STRAPS_KEY]: {
    cause: 'The saved list of straps is damaged.',
    reset: {
      label: 'Reset straps',
      consequence: 'You will need to label and assign your straps again.',
      collections: [STRAPS_KEY, ASSIGNMENTS_KEY],
    },
  },
  [ASSIGNMENTS_KEY]: {
    cause: 'The saved strap assignments are damaged.',
    reset: {
      label: 'Reset strap assignments',
      consequence: 'You will need to assign your straps again.',
      collections: [ASSIGNMENTS_KEY],
    },
  },
  [SETTINGS_KEY]: {
    cause: 'The saved settings are damaged.',
    reset: {
      label: 'Reset settings',
      consequence: 'Every setting goes back to its default.',
      collections: [SETTINGS_KEY],
    },
  },
};

export function describeStorageError(error: unknown): StorageErrorDescription {
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Update Rallybeat',
      message: 'Your data was saved by a newer version. Update the app to open it.',
    };
  }
  const title = "Couldn't read your data";
  if (error instanceof UnreadableValueError) {
    const corruption = CORRUPTION_BY_COLLECTION[getCollection(error.key)];
    return {
      title,
      message: corruption?.cause ?? 'The saved data is damaged.',
      reset: corruption?.reset,
    };
  }
  return {
    title,
    message: "The device's storage didn't respond. If this continues, restart the device.",
  };
}
