import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { openTab, renderApp } from './app';
import { runWithStores } from './seed';
import { createEndedSession, type EndedSessionSeed } from './termReport';

type SessionsByClassName = Record<string, EndedSessionSeed[]>;

/** Stores each class with Ana Ruiz, Leo Park and its ended sessions. */
export async function seedHistory(sessionsByClassName: SessionsByClassName) {
  const services = createFakeServices();
  await runWithStores(services, async ({ repository, rosterStore }) => {
    const { addClass, addStudents } = rosterStore.getState();
    for (const [className, sessions] of Object.entries(sessionsByClassName)) {
      const schoolClass = addClass(className);
      const students = addStudents(schoolClass.id, [
        { displayName: 'Ana Ruiz' },
        { displayName: 'Leo Park' },
      ]);
      const samples = Object.fromEntries(
        students.map(({ id }) => [id, [{ t: 0, source: 'observed', zone: 3 } as const]]),
      );
      for (const sessionSeed of sessions) {
        const session = createEndedSession(schoolClass, students, sessionSeed);
        await repository.saveEndedSession({ session, samples });
      }
    }
  });
  return services;
}

export async function renderHistory(sessionsByClassName: SessionsByClassName) {
  const services = await renderApp(await seedHistory(sessionsByClassName));
  await openTab('History');
  return services;
}

/** Returns a function that lists the storage keys read from now on. */
export function trackReadKeys({ storage }: FakeServices) {
  const getMany = jest.spyOn(storage, 'getMany');
  return () => getMany.mock.calls.flatMap(([keys]) => keys);
}

export function corruptRecord({ storage }: FakeServices, { start }: EndedSessionSeed) {
  const recordKey = [...storage.values.keys()].find(key => key.endsWith(`${start}/record`));
  if (recordKey === undefined) {
    throw new Error(`start "${start}" matches no session record`);
  }
  storage.values.set(recordKey, '{');
}
