import type { Segment } from '../../src/domain/plans/plan';
import type { SchoolClass } from '../../src/domain/roster/schoolClass';
import type { StudentDraft } from '../../src/domain/roster/student';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { startAppStores } from '../../src/store/startAppStores';
import type { FakeServices } from '../fakes/createFakeServices';

export interface StudentSeed extends StudentDraft {
  /** Assigns this strap, and starts its stream if it has a `bpm`. */
  strap?: { id: string; name?: string; label?: string; bpm?: number };
}

export interface ClassSeed extends Partial<Omit<SchoolClass, 'id'>> {
  students?: StudentSeed[];
  /** Gives the class a plan named after it. */
  segments?: Segment[];
}

export const STRAP_ID = 'strap-1';

/** Max HR 200, with a strap that streams 150 bpm: zone 4. */
export const ANA: StudentSeed = {
  displayName: 'Ana Ruiz',
  age: 12,
  strap: { id: STRAP_ID, name: 'HRM 40213', label: 'Blue 07', bpm: 150 },
};

/** Max HR 200, without a strap. */
export const LEO: StudentSeed = { displayName: 'Leo Park' };

/** Runs `action` on the real stores without rendering, then saves and stops them. */
export async function runWithStores<Result>(
  services: FakeServices,
  action: (stores: AppStores) => Result | Promise<Result>,
) {
  const stores = await loadAppStores(services);
  const stopStores = startAppStores(stores);
  const result = await action(stores);
  await stores.database.flush();
  stopStores();
  return result;
}

/** Stores a class. By default it is 7B, with Ana and Leo. */
export function seedClass(services: FakeServices, seed: ClassSeed = {}) {
  const { name = '7B', students: studentSeeds = [ANA, LEO], segments, ...fields } = seed;
  return runWithStores(services, ({ planStore, rosterStore, strapStore }) => {
    const { id: classId } = rosterStore.getState().addClass(name);
    if (segments) {
      fields.planId = `plan-${classId}`;
      planStore.getState().saveItem({ id: fields.planId, name: `${name} plan`, segments });
    }
    rosterStore.getState().updateClass(classId, fields);
    const students = rosterStore.getState().addStudents(classId, studentSeeds);
    students.forEach((student, index) => {
      const strap = studentSeeds[index]?.strap;
      if (strap) {
        strapStore.getState().labelStrap(strap, strap.label);
        strapStore.getState().assignPairs([{ strap, student }]);
      }
      if (strap?.bpm !== undefined) {
        services.heartRateSource.startStream({ ...strap, bpm: strap.bpm });
      }
    });
    return { classId, students };
  });
}

export function createSegments(minutesByName: Record<string, number>) {
  return Object.entries(minutesByName).map(([name, minutes]) => ({ id: name, name, minutes }));
}
