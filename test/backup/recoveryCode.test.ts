import { randomBytes } from 'node:crypto';
import { createRecoveryCode, recoveryCodeFieldSchema } from '../../src/domain/backup/recoveryCode';

function getErrorMessage(text: string) {
  return recoveryCodeFieldSchema.safeParse(text).error?.issues[0]?.message;
}

test('a code is six groups of four characters from the random bytes', () => {
  expect(createRecoveryCode(count => new Uint8Array(count).map((_, index) => index))).toBe(
    'YXWT-RPNM-KJHF-EDCA-9764-3YXW',
  );
});

test('codes use 21 characters, none of which looks like another', () => {
  const codes = Array.from({ length: 100 }, () => createRecoveryCode(randomBytes));

  expect([...new Set(codes.join(''))].sort().join('')).toBe('-34679ACDEFHJKMNPRTWXY');
});

test.each([
  ['lower case', 'k7m4-9xht-c3pw-ra6d-ye4n-j7fk'],
  ['no separators', 'K7M49XHTC3PWRA6DYE4NJ7FK'],
  ['spaces and a line break', ' K7M4 9XHT C3PW\nRA6D\u00A0YE4N J7FK\u200B '],
  ['typographic dashes', 'K7M4–9XHT—C3PW‑RA6D−YE4N‐J7FK'],
  ['full-width characters', 'Ｋ７Ｍ４－9XHT-C3PW-RA6D-YE4N-J7FK'],
])('a code typed with %s is accepted', (_name, text) => {
  expect(recoveryCodeFieldSchema.parse(text)).toBe('K7M4-9XHT-C3PW-RA6D-YE4N-J7FK');
});

test('a character that no code has is named', () => {
  expect(getErrorMessage('K7M4-9XHT-C3PW-RAgD-YE4N-J7FK')).toBe(
    'A recovery code never has “G”. Check that character.',
  );
});

test('a missing character is reported with the count', () => {
  expect(getErrorMessage('K7M4-9XHT-C3PW-RA6D-YE4N-J7F')).toBe(
    'A recovery code has 24 letters and digits. You typed 23.',
  );
});
