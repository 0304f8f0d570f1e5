/** The stored value is not valid JSON or fails its schema. The message omits it: it holds names. */
export class UnreadableValueError extends Error {
  constructor(readonly key: string) {
    super(`The value of storage key "${key}" is missing or invalid`);
  }
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}
