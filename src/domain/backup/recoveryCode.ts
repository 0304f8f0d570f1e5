import { customRandom } from 'nanoid';
import { z } from 'zod';
import { splitIntoChunks } from '../../utils/collections';
import { getComparisonKey } from '../../utils/text';

/** Omits 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G and U V, which look alike in print or handwriting. */
const ALPHABET = '34679ACDEFHJKMNPRTWXY';
/** 105 bits. The ZIP format's key derivation is too fast to protect a weaker code. */
const CODE_LENGTH = 24;
const GROUP_LENGTH = 4;

/** Spaces, hyphens, and the dashes that a keyboard or a word processor substitutes for them. */
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

export function createRecoveryCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return joinGroups([...customRandom(ALPHABET, CODE_LENGTH, getRandomBytes)()]);
}

/** Converts a typed code to the form that `createRecoveryCode` returns. */
export const recoveryCodeFieldSchema = z
  .string()
  .transform(text => [...getComparisonKey(text).toUpperCase().replace(SEPARATORS, '')])
  .superRefine((characters, context) => {
    const invalidCharacter = characters.find(character => !ALPHABET.includes(character));
    if (invalidCharacter !== undefined) {
      context.addIssue(`A recovery code never has “${invalidCharacter}”. Check that character.`);
    } else if (characters.length !== CODE_LENGTH) {
      context.addIssue(
        `A recovery code has ${CODE_LENGTH} letters and digits. You typed ${characters.length}.`,
      );
    }
  })
  .transform(joinGroups);

function joinGroups(characters: string[]): string {
  return splitIntoChunks(characters, GROUP_LENGTH)
    .map(group => group.join(''))
    .join('-');
}
