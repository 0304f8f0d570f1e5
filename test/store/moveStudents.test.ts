import { getRoster } from '../../src/domain/roster/roster';
import { findAssignedStrap } from '../../src/domain/straps/strap';
import { moveStudents } from '../../src/store/actions/classes';
import { createFakeServices } from '../fakes/createFakeServices';
import { createStudentSeeds } from '../support/classDetail';
import { ANA, LEO, runWithStores, seedClass, type StudentSeed } from '../support/seed';

/** Moves every student of 7B to 8A, and returns 8A's roster after a restart. */
async function moveClass(
  sourceSeeds: StudentSeed[],
  destinationSeeds: StudentSeed[],
  incrementsAges = false,
) {
  const services = createFakeServices();
  const source = await seedClass(services, { students: sourceSeeds });
  const { classId } = await seedClass(services, { name: '8A', students: destinationSeeds });
  await runWithStores(services, stores =>
    moveStudents(stores, {
      studentIds: source.students.map(({ id }) => id),
      destination: stores.rosterStore.getState().classes[1]!,
      incrementsAges,
    }),
  );
  return runWithStores(services, ({ rosterStore, strapStore }) =>
    getRoster(rosterStore.getState().students, classId).map(student => ({
      ...student,
      isMoved: source.students.some(({ id }) => id === student.id),
      strapLabel: findAssignedStrap(strapStore.getState(), student.id)?.label,
    })),
  );
}

test('a moved student keeps her record and her strap', async () => {
  expect(await moveClass([{ ...ANA, targetMinutes: 10 }], [])).toMatchObject([
    { displayName: 'Ana Ruiz', age: 12, targetMinutes: 10, strapLabel: 'Blue 07', isMoved: true },
  ]);
});

test('a strap that is worn in the destination stays with its wearer there', async () => {
  expect(await moveClass([ANA], [{ ...LEO, strap: ANA.strap }])).toMatchObject([
    { displayName: 'Ana Ruiz', strapLabel: undefined },
    { displayName: 'Leo Park', strapLabel: 'Blue 07' },
  ]);
});

test('a colliding name takes a suffix that no other moved student has', async () => {
  expect(await moveClass([LEO, LEO], [LEO])).toMatchObject([
    { displayName: 'Leo Park', isMoved: false },
    { displayName: 'Leo Park 2' },
    { displayName: 'Leo Park 3' },
  ]);
});

test('a suffix keeps the imported last name', async () => {
  const bram = { displayName: 'Bram van Dam', firstName: 'Bram', lastName: 'van Dam' };

  expect((await moveClass([bram], [bram]))[1]).toMatchObject({ lastName: 'van Dam' });
});

test('colliding initials change for the moved student', async () => {
  expect(await moveClass([{ displayName: 'Alex Reed' }], [ANA])).toMatchObject([
    { displayName: 'Alex Reed', initials: 'ARe' },
    { displayName: 'Ana Ruiz', initials: 'AR' },
  ]);
});

test('adding a year leaves an unknown age and the highest age unchanged', async () => {
  const roster = await moveClass([ANA, LEO, { displayName: 'Zed', age: 19 }], [], true);

  expect(roster.map(({ age }) => age)).toEqual([13, undefined, 19]);
});

test('a move that exceeds the class limit is refused', async () => {
  await expect(moveClass([ANA, LEO], createStudentSeeds(59))).rejects.toThrow('is full');
});
