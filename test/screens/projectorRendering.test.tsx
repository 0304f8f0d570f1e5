import { act } from '@testing-library/react-native';
import { advanceSeconds } from '../support/app';
import { renderBothBoards } from '../support/projector';

// `npm run bench` also reports this test.

const STUDENTS = Array.from({ length: 60 }, (_, index) => ({
  displayName: `Pupil ${index}`,
  strap: { id: `strap-${index}` },
}));
const INTERVALS = { goSeconds: 30, recoverSeconds: 30, roundCount: 8 };

test('a second in which all 60 tiles change on both boards is one React commit per root', async () => {
  const { services, committedRoots } = await renderBothBoards({
    students: STUDENTS,
    segments: [{ id: 'rounds', name: 'Rounds', intervals: INTERVALS }],
  });
  committedRoots.length = 0;

  // One `act` per reading, because `act` would batch the commits of several.
  for (const { strap } of STUDENTS) {
    act(() => services.heartRateSource.emitEvent({ type: 'reading', strapId: strap.id, bpm: 150 }));
  }
  await advanceSeconds(1);

  expect(committedRoots).toEqual(['projector', 'tablet']);
});
