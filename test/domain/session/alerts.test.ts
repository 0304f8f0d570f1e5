import {
  acknowledgeAlerts,
  listOpenAlerts,
  type LiveSession,
} from '../../../src/domain/session/liveSession';
import { setAttendance } from '../../../src/domain/session/session';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createSegments } from '../../support/seed';
import {
  advanceSessionTo,
  createSample,
  createStream,
  createTestSession,
  STUDENT_ID,
} from './createTestSession';

const { alertsEnabled } = DEFAULT_SETTINGS;

function getOpenTypes(session: LiveSession) {
  return listOpenAlerts(session, alertsEnabled).map(alert => alert.type);
}

function acknowledgeAll(session: LiveSession) {
  return acknowledgeAlerts(session, listOpenAlerts(session, alertsEnabled));
}

describe('signalLost', () => {
  test.each([
    { isRotating: false, elapsedMs: 30_000, expected: [] },
    { isRotating: false, elapsedMs: 30_001, expected: ['signalLost'] },
    { isRotating: true, elapsedMs: 60_000, expected: [] },
    { isRotating: true, elapsedMs: 60_001, expected: ['signalLost'] },
  ])(
    'after $elapsedMs ms with isRotating $isRotating, the alerts are $expected',
    ({ isRotating, elapsedMs, expected }) => {
      const samples = [createSample('strap', 3)];

      const session = advanceSessionTo(createTestSession(), elapsedMs, samples, { isRotating });

      expect(getOpenTypes(session)).toEqual(expected);
    },
  );

  test('closes on the next sample', () => {
    const lost = advanceSessionTo(createTestSession(), 40_000, [createSample('strap', 3)]);

    const session = advanceSessionTo(lost, 41_000, [createSample('observed', 3, 41_000)]);

    expect(getOpenTypes(session)).toEqual([]);
  });
});

describe('sustainedMax', () => {
  const createAlertedSession = () =>
    advanceSessionTo(createTestSession(), 120_000, createStream(5, 0, 120_000));

  test('is not raised after 119 s in zone 5', () => {
    const session = advanceSessionTo(createTestSession(), 119_000, createStream(5, 0, 119_000));

    expect(getOpenTypes(session)).toEqual([]);
  });

  test('is raised after 120 s in zone 5', () => {
    expect(getOpenTypes(createAlertedSession())).toEqual(['sustainedMax']);
  });

  test('is not raised by one pulse count', () => {
    const session = advanceSessionTo(createTestSession(), 200_000, [createSample('pulseCheck', 5)]);

    expect(getOpenTypes(session)).toEqual([]);
  });

  test('a zone change resets its timer', () => {
    const samples = [
      ...createStream(5, 0, 99_000),
      createSample('strap', 4, 100_000),
      ...createStream(5, 101_000, 200_000),
    ];

    expect(getOpenTypes(advanceSessionTo(createTestSession(), 200_000, samples))).toEqual([]);
  });

  test('unknown time resets its timer', () => {
    const samples = [...createStream(5, 0, 60_000), ...createStream(5, 100_000, 200_000)];

    expect(getOpenTypes(advanceSessionTo(createTestSession(), 200_000, samples))).toEqual([]);
  });

  test('stays open after the student leaves zone 5', () => {
    const session = advanceSessionTo(
      createAlertedSession(),
      130_000,
      createStream(2, 121_000, 130_000),
    );

    expect(getOpenTypes(session)).toEqual(['sustainedMax']);
  });

  test('is not raised again in an acknowledged episode', () => {
    const acknowledged = acknowledgeAll(createAlertedSession());

    const session = advanceSessionTo(acknowledged, 400_000, createStream(5, 121_000, 400_000));

    expect(getOpenTypes(session)).toEqual([]);
  });

  test('is raised again in a new episode', () => {
    const acknowledged = acknowledgeAll(createAlertedSession());
    const samples = [createSample('strap', 4, 121_000), ...createStream(5, 122_000, 242_000)];

    expect(getOpenTypes(advanceSessionTo(acknowledged, 242_000, samples))).toEqual([
      'sustainedMax',
    ]);
  });

  test('is not raised while it is switched off', () => {
    const session = advanceSessionTo(createTestSession(), 120_000, createStream(5, 0, 120_000), {
      alertsEnabled: { ...alertsEnabled, sustainedMax: false },
    });

    expect(getOpenTypes(session)).toEqual([]);
  });

  test('closes when the student is marked absent', () => {
    const absent = setAttendance(createAlertedSession(), STUDENT_ID, true);

    expect(getOpenTypes(advanceSessionTo(absent, 200_000))).toEqual([]);
  });
});

describe('lowEffort', () => {
  function getTypesInZone1(minutesByName: Record<string, number>, elapsedMs: number) {
    const session = createTestSession(createSegments(minutesByName));
    return getOpenTypes(advanceSessionTo(session, elapsedMs, createStream(1, 0, elapsedMs)));
  }

  test('is not raised after 179 s in zone 1', () => {
    expect(getTypesInZone1({}, 179_000)).toEqual([]);
  });

  test('is raised after 180 s in zone 1 without a plan', () => {
    expect(getTypesInZone1({}, 180_000)).toEqual(['lowEffort']);
  });

  test('counts time across two activity segments', () => {
    expect(getTypesInZone1({ Relay: 2, Games: 5 }, 180_000)).toEqual(['lowEffort']);
  });

  test.each(['Rest', ' REST '])('is not raised during a segment named "%s"', name => {
    expect(getTypesInZone1({ [name]: 5 }, 290_000)).toEqual([]);
  });

  test('a Rest segment resets its timer', () => {
    expect(getTypesInZone1({ Relay: 2, Rest: 1, Games: 5 }, 359_000)).toEqual([]);
  });
});
