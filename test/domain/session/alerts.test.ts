import { getAlertEpisode } from '../../../src/domain/session/alertRules';
import { getRotationTimeouts } from '../../../src/domain/session/freshness';
import { setLiveAttendance, type LiveSession } from '../../../src/domain/session/liveSession';
import { acknowledgeAlerts, listOpenAlerts } from '../../../src/domain/session/openAlerts';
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
      const samples = [{ ...createSample('strap', 3), ...(isRotating && getRotationTimeouts(9)) }];

      const session = advanceSessionTo(createTestSession(), elapsedMs, samples);

      expect(getOpenTypes(session)).toEqual(expected);
    },
  );

  test.each([
    ['strap', []],
    ['observed', ['signalLost']],
    ['pulseCheck', ['signalLost']],
  ] as const)('after a %s sample, the alerts are %j', (source, expected) => {
    const lost = advanceSessionTo(createTestSession(), 40_000, [createSample('strap', 3)]);

    const session = advanceSessionTo(lost, 41_000, [createSample(source, 3, 41_000)]);

    expect(getOpenTypes(session)).toEqual(expected);
  });

  test('is raised although a pulse check follows the last reading', () => {
    const samples = [createSample('strap', 3), createSample('pulseCheck', 3, 10_000)];

    expect(getOpenTypes(advanceSessionTo(createTestSession(), 31_000, samples))).toEqual([
      'signalLost',
    ]);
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

  test('is raised across one halved reading', () => {
    const samples = [
      ...createStream(5, 0, 99_000),
      createSample('strap', 1, 100_000),
      ...createStream(5, 101_000, 120_000),
    ];

    expect(getOpenTypes(advanceSessionTo(createTestSession(), 120_000, samples))).toEqual([
      'sustainedMax',
    ]);
  });

  test('is raised across 4 s in another zone', () => {
    const samples = [
      ...createStream(5, 0, 99_000),
      ...createStream(4, 100_000, 103_000),
      ...createStream(5, 104_000, 120_000),
    ];

    expect(getOpenTypes(advanceSessionTo(createTestSession(), 120_000, samples))).toEqual([
      'sustainedMax',
    ]);
  });

  test('is raised by readings 60 s apart while connections rotate', () => {
    const samples = [0, 60_000].map(t => ({
      ...createSample('strap', 5, t),
      ...getRotationTimeouts(60),
    }));

    expect(getOpenTypes(advanceSessionTo(createTestSession(), 120_000, samples))).toEqual([
      'sustainedMax',
    ]);
  });

  test('its episode has the true duration', () => {
    const samples = [...createStream(5, 0, 359_000), ...createStream(2, 360_000, 400_000)];

    const [alert] = listOpenAlerts(
      advanceSessionTo(createTestSession(), 400_000, samples),
      alertsEnabled,
    );

    expect(getAlertEpisode(alert!)).toEqual({ startMs: 0, endMs: 360_000 });
  });

  test('5 s in another zone reset its timer', () => {
    const samples = [
      ...createStream(5, 0, 99_000),
      ...createStream(4, 100_000, 104_000),
      ...createStream(5, 105_000, 200_000),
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

  test('stays acknowledged for 119 s of the same episode', () => {
    const acknowledged = acknowledgeAll(createAlertedSession());

    const session = advanceSessionTo(acknowledged, 239_000, createStream(5, 121_000, 239_000));

    expect(getOpenTypes(session)).toEqual([]);
  });

  test('returns after a further 120 s in zone 5', () => {
    const acknowledged = acknowledgeAll(createAlertedSession());

    const session = advanceSessionTo(acknowledged, 240_000, createStream(5, 121_000, 240_000));

    expect(getOpenTypes(session)).toEqual(['sustainedMax']);
  });

  test('is raised again in a new episode', () => {
    const acknowledged = acknowledgeAll(createAlertedSession());
    const samples = [createSample('observed', 4, 121_000), ...createStream(5, 122_000, 242_000)];

    expect(getOpenTypes(advanceSessionTo(acknowledged, 242_000, samples))).toEqual([
      'sustainedMax',
    ]);
  });

  test('is not raised while it is switched off', () => {
    const session = advanceSessionTo(createTestSession(), 120_000, createStream(5, 0, 120_000), {
      ...alertsEnabled,
      sustainedMax: false,
    });

    expect(getOpenTypes(session)).toEqual([]);
  });

  test('closes when the student is marked absent', () => {
    const absent = setLiveAttendance(createAlertedSession(), STUDENT_ID, 'absent');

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

  test('is not raised during a segment whose target includes zone 1', () => {
    const session = createTestSession([
      { id: 'a', name: 'Instructions', minutes: 5, target: { minZone: 1, maxZone: 2 } },
    ]);

    expect(getOpenTypes(advanceSessionTo(session, 290_000, createStream(1, 0, 290_000)))).toEqual(
      [],
    );
  });

  test('a Rest segment resets its timer', () => {
    expect(getTypesInZone1({ Relay: 2, Rest: 1, Games: 5 }, 359_000)).toEqual([]);
  });
});
