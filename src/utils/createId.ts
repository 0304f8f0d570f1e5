import { nanoid } from 'nanoid/non-secure';

/** Short, because every sample batch repeats the student ids. */
const ID_LENGTH = 10;

export function createId(): string {
  return nanoid(ID_LENGTH);
}
