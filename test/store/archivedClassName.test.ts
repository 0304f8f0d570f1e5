import type { RosterState } from '../../src/store/rosterStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { runWithStores } from '../support/seed';

function addArchivedClass(roster: RosterState, name: string, archivedAt = '2027-07-15T12:00:00Z') {
  roster.updateClass(roster.addClass(name).id, { createdAt: '2026-09-01T12:00:00Z', archivedAt });
}

/** Returns the stored class names after `changeClasses` and a restart. */
async function getNamesAfter(changeClasses: (roster: RosterState) => void): Promise<string[]> {
  const services = createFakeServices();
  await runWithStores(services, ({ rosterStore }) => changeClasses(rosterStore.getState()));
  return runWithStores(services, ({ rosterStore }) =>
    rosterStore.getState().classes.map(({ name }) => name),
  );
}

test('an archived class keeps a name that no other class has', async () => {
  const names = await getNamesAfter(roster => {
    addArchivedClass(roster, '7B');
    roster.addClass('7C');
  });

  expect(names).toEqual(['7B', '7C']);
});

test('an archived class gains its years when a new class has its name', async () => {
  const names = await getNamesAfter(roster => {
    addArchivedClass(roster, '7B');
    roster.addClass('7b');
  });

  expect(names).toEqual(['7b', '7B 2026–27']);
});

test('an archived class gains its years when another class is renamed to its name', async () => {
  const names = await getNamesAfter(roster => {
    addArchivedClass(roster, '7B');
    roster.updateClass(roster.addClass('6B').id, { name: '7B' });
  });

  expect(names).toEqual(['7B', '7B 2026–27']);
});

test('two archived classes of one name and year get different names', async () => {
  const names = await getNamesAfter(roster => {
    addArchivedClass(roster, '7B', '2026-10-15T12:00:00Z');
    addArchivedClass(roster, '7B', '2026-12-15T12:00:00Z');
    roster.addClass('7B');
  });

  expect(names).toEqual(['7B', '7B 2026', '7B 2026 (2)']);
});

test('a name with years stays within 60 characters', async () => {
  const names = await getNamesAfter(roster => {
    addArchivedClass(roster, 'x'.repeat(60));
    roster.addClass('x'.repeat(60));
  });

  expect(names.map(name => name.length)).toEqual([60, 60]);
});
