/** A value is not valid JSON or fails its schema. The message omits the value: it holds names. */
export class StoredValueError extends Error {
  constructor(
    readonly key: string,
    readonly schemaPath = '',
  ) {
    super(`The value of storage key "${key}" is missing or invalid`);
  }
}

/** A stored value is corrupt. */
export class UnreadableValueError extends StoredValueError {
  readonly name = 'UnreadableValueError';
}

/** A programming error: the app tried to write a value that it could not read back. */
export class InvalidWriteError extends StoredValueError {
  readonly name = 'InvalidWriteError';
}

/** A call to `KeyValueStorage` rejected. */
export class StorageAccessError extends Error {
  readonly name = 'StorageAccessError';

  constructor(
    readonly access: 'read' | 'write',
    readonly cause: unknown,
  ) {
    super(`A storage ${access} failed`);
  }
}

export class NewerSchemaError extends Error {
  readonly name = 'NewerSchemaError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}
