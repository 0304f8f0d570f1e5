import {
  NewerSchemaError,
  StorageAccessError,
  UnreadableValueError,
} from '../../../services/storage/storageErrors';
import { getCollection } from '../../../services/storage/StorageKey';
import { KEYS } from '../../../services/storage/storageKeys';

/** A recovery action for a corrupt collection. It keeps the classes and their sessions. */
export interface CollectionReset {
  label: string;
  consequence: string;
  /** The corrupt collection, and those that refer to it. */
  collections: string[];
}

interface StorageErrorDescription {
  title: string;
  message: string;
  reset?: CollectionReset;
}

const CORRUPTION_BY_COLLECTION: Record<string, { cause: string; reset?: CollectionReset }> = {
  [KEYS.classes.name]: { cause: 'The saved list of classes is damaged.' },
  [KEYS.students.name]: {
    cause: 'The saved list of students is damaged.',
    reset: {
      label: 'Reset students',
      consequence: 'Every student is removed for good, and past lessons lose their names.',
      collections: [KEYS.students.name, KEYS.assignments.name],
    },
  },
  [KEYS.straps.name]: {
    cause: 'The saved list of straps is damaged.',
    reset: {
      label: 'Reset straps',
      consequence: 'You will need to label and assign your straps again.',
      collections: [KEYS.straps.name, KEYS.assignments.name],
    },
  },
  [KEYS.assignments.name]: {
    cause: 'The saved strap assignments are damaged.',
    reset: {
      label: 'Reset strap assignments',
      consequence: 'You will need to assign your straps again.',
      collections: [KEYS.assignments.name],
    },
  },
  [KEYS.plans.name]: {
    cause: 'The saved lesson plans are damaged.',
    reset: {
      label: 'Reset lesson plans',
      consequence: 'You will need to build your lesson plans again.',
      collections: [KEYS.plans.name],
    },
  },
  [KEYS.terms.name]: {
    cause: 'The saved terms are damaged.',
    reset: {
      label: 'Reset terms',
      consequence: 'You will need to save your terms again.',
      collections: [KEYS.terms.name],
    },
  },
  [KEYS.settings.name]: {
    cause: 'The saved settings are damaged.',
    reset: {
      label: 'Reset settings',
      consequence: 'Every setting goes back to its default.',
      collections: [KEYS.settings.name],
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
  if (!(error instanceof StorageAccessError)) {
    return {
      title: 'Something went wrong',
      message: 'Rallybeat ran into a fault of its own. If this continues, look for an update.',
    };
  }
  // Only a migration writes during start-up.
  return error.access === 'write'
    ? {
        title: "Couldn't update your data",
        message: 'This version needs a little free storage space. Free some, then try again.',
      }
    : {
        title,
        message: "The device's storage didn't respond. If this continues, restart the device.",
      };
}
