import { getMeanMvpaSeconds } from '../../../src/domain/results/sessionTotals';
import {
  correctAttendance,
  correctEndTime,
  correctSittingOutStart,
  listActiveCorrections,
  setCorrections,
} from '../../../src/domain/session/corrections';
import type { Correction } from '../../../src/domain/session/session';
import type { SessionCorrector } from '../../../src/store/actions/corrections';
import { buildSessionReport, createSteadyReadings } from '../../support/sessionReport';

const ACTIVE_STUDENT = { samples: createSteadyReadings(150, 600) };
const RESTING_STUDENT = { samples: createSteadyReadings(80, 600) };
const SWAP: Correction = { type: 'swap', studentIds: ['student-0', 'student-1'] };

/** A session of 10 minutes, in which the first of two students is in MVPA throughout. */
function buildCorrectedReport(...correctors: SessionCorrector[]) {
  return buildSessionReport({
    seconds: 600,
    students: [ACTIVE_STUDENT, RESTING_STUDENT],
    correctors,
  });
}

function getMvpaSeconds(...correctors: SessionCorrector[]) {
  return buildCorrectedReport(...correctors).rows.map(row => row.mvpaSeconds);
}

describe('correctEndTime', () => {
  const endAtMinute =
    (minute: number): SessionCorrector =>
    recording =>
      correctEndTime(recording, minute * 60_000);

  test('an earlier end leaves out the later minutes', () => {
    expect(getMvpaSeconds(endAtMinute(4))).toEqual([240, 0]);
  });

  test('a later end brings them back', () => {
    expect(getMvpaSeconds(endAtMinute(4), endAtMinute(9))).toEqual([540, 0]);
  });

  test('a shortened format 1 session can return to its length', () => {
    const removeFormat2Fields: SessionCorrector = ({ session }) => ({
      ...session,
      recordedMs: undefined,
      originalEndMs: undefined,
    });

    expect(getMvpaSeconds(removeFormat2Fields, endAtMinute(4), endAtMinute(10))).toEqual([600, 0]);
  });

  test('rejects an end after the recording', () => {
    expect(() => getMvpaSeconds(endAtMinute(11))).toThrow('endMs 660000 exceeds recordedMs 600000');
  });
});

describe('setCorrections', () => {
  test("a swap exchanges two students' minutes", () => {
    expect(getMvpaSeconds(recording => setCorrections(recording, [SWAP]))).toEqual([0, 600]);
  });

  test('removing the swap restores them', () => {
    expect(
      getMvpaSeconds(
        recording => setCorrections(recording, [SWAP]),
        recording => setCorrections(recording, []),
      ),
    ).toEqual([600, 0]);
  });

  test('excluded readings are in no average', () => {
    const { totals } = buildCorrectedReport(recording =>
      setCorrections(recording, [{ type: 'exclusion', studentIds: ['student-1'] }]),
    );

    expect(getMeanMvpaSeconds(totals)).toBe(600);
  });
});

test('a swap with a later start does not reverse an earlier swap', () => {
  const corrections = [
    { ...SWAP, untilMs: 60_000 },
    { ...SWAP, sinceMs: 120_000, untilMs: 180_000 },
  ];

  const { session } = buildCorrectedReport(recording => setCorrections(recording, corrections));

  expect(listActiveCorrections(session)).toHaveLength(2);
});

describe('sitting out', () => {
  const markSittingOut: SessionCorrector = recording =>
    correctAttendance(recording, 'student-0', 'sittingOut');
  const sitOutFromMinute3: SessionCorrector = recording =>
    correctSittingOutStart(recording, 'student-0', 180_000);

  test('keeps the measured minutes', () => {
    expect(getMvpaSeconds(markSittingOut)).toEqual([600, 0]);
  });

  test('from a given time keeps the minutes before it', () => {
    expect(getMvpaSeconds(markSittingOut, sitOutFromMinute3)).toEqual([180, 0]);
  });

  test('is reversed by marking the student present', () => {
    expect(
      getMvpaSeconds(sitOutFromMinute3, recording =>
        correctAttendance(recording, 'student-0', 'present'),
      ),
    ).toEqual([600, 0]);
  });
});
