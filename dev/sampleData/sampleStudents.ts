import type { StudentDraft } from '../../src/domain/roster/student';

const FIRST_NAMES = `Aisha Ana Ben Chloe Daniel Diego Ella Ethan Fatima Grace Hana Ibrahim Isla Jack
  Jonas Kai Leo Lucia Mateo Maya Nina Noah Olivia Omar Priya Ravi Sofia Theo Yara Zoe`.split(/\s+/);

const LAST_NAMES = `Khan Ruiz Okafor Martin Weiss Santos Novak Brooks Noor Liu Sato Diallo Murray
  Turner Berg Nakamura Park Ferrari Vargas Cohen Petrova Fischer Grant Haddad Shah Menon Costa
  Laurent Aziz Adams`.split(/\s+/);

/** Up to the 40-character limit, to show how the layouts truncate. */
const LONG_LAST_NAMES = [
  'Wojciechowska-Featherstonehaugh',
  'Fernández de la Torre Quintana',
  'Venkataraghavan Subramaniam',
  'van der Westhuizen-Oyelaran',
];

/** Invented students. The first 30 have short names and the next 30 long ones. */
export function createSampleStudents(
  studentCount: number,
  age: number,
  nameOffset = 0,
): StudentDraft[] {
  return Array.from({ length: studentCount }, (_, index) => {
    const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
    const lastNames = index < LAST_NAMES.length ? LAST_NAMES : LONG_LAST_NAMES;
    const lastName = lastNames[(index + nameOffset) % lastNames.length];
    return { displayName: `${firstName} ${lastName}`, age: index % 3 === 2 ? age + 1 : age };
  });
}
