import * as z from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';
import { InvalidWriteError, UnreadableValueError } from './storageErrors';

/** A key with the schema of its JSON value. `storageKeys.ts` defines all of them. */
export interface StorageKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** A list that is split across the keys "name", "name/1", "name/2" and so on. */
export interface ListKey<Item> {
  name: string;
  chunkSchema: z.ZodType<Item[]>;
}

export function defineKey<Value>(name: string, schema: z.ZodType<Value>): StorageKey<Value> {
  return { name, schema };
}

export function defineListKey<Item>(name: string, itemSchema: z.ZodType<Item>): ListKey<Item> {
  return { name, chunkSchema: z.array(itemSchema) };
}

export function getChunkKey<Item>(
  { name, chunkSchema }: ListKey<Item>,
  index: number,
): StorageKey<Item[]> {
  return defineKey(index === 0 ? name : `${name}/${index}`, chunkSchema);
}

/** "students" for "students/1". */
export function getCollection(keyName: string): string {
  return keyName.replace(/\/.*/, '');
}

export function parseValue<Value>({ name, schema }: StorageKey<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new UnreadableValueError(name, getSchemaPath(error));
  }
}

/** Returns undefined for a missing or unreadable value. */
export function tryParseValue<Value>(
  key: StorageKey<Value>,
  json: string | null | undefined,
  onUnreadable?: (error: unknown) => void,
): Value | undefined {
  try {
    return typeof json === 'string' ? parseValue(key, json) : undefined;
  } catch (error) {
    onUnreadable?.(error);
    return undefined;
  }
}

/** Reads without a `Database`. Resolves to undefined for a missing or unreadable value. */
export async function readValidValue<Value>(
  storage: KeyValueStorage,
  key: StorageKey<Value>,
): Promise<Value | undefined> {
  const values = await storage.getMany([key.name]);
  return tryParseValue(key, values[key.name]);
}

/** Omits the fields that the schema lacks, such as those that a live session derives. */
export function serializeValue<Value>({ name, schema }: StorageKey<Value>, value: Value): string {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidWriteError(name, getSchemaPath(result.error));
  }
  return JSON.stringify(result.data);
}

function getSchemaPath(error: unknown): string | undefined {
  return error instanceof z.ZodError ? error.issues[0]?.path.join('.') : undefined;
}
