import {
  createStrap,
  createStraps,
  POLAR_BROADCAST,
  type StrapOverrides,
} from '../../fakes/bluetooth/fakeStrap';
import {
  createPairingPrompt,
  createSlowStart,
  STRAP_BEHAVIORS,
} from '../../fakes/bluetooth/strapBehaviors';
import { advanceTimersBySeconds } from '../../support/timers';
import { createRadio, getStrapIds, runSession } from './radioHarness';

/** Strap "a" and seven standard ones, which exceed Android's limit. */
function runRotation(overrides: StrapOverrides, seconds: number) {
  return runSession([createStrap('a', overrides), ...createStraps('standard', 7)], seconds);
}

describe('during rotation', () => {
  test.each([4, 8, 28])('reads a strap that sends 0 bpm for its first %i s', async seconds => {
    const { collectReadIds } = await runRotation(createSlowStart(seconds * 1000), 60);

    expect(await collectReadIds(seconds + 10)).toContain('a');
  });

  test('reads 12 straps that each need 8 s within 30 s', async () => {
    const straps = createStraps('slow', 12, createSlowStart(8_000));
    const { collectReadIds } = await runSession(straps, 0);

    expect(await collectReadIds(30)).toEqual(getStrapIds(straps));
  });

  test('keeps the first link open for a pairing prompt of 25 s', async () => {
    const { getEvents } = await runRotation(createPairingPrompt(25_000), 35);

    const [firstEvent] = getEvents('connection').filter(({ strapId }) => strapId === 'a');
    expect(firstEvent?.report.outcome).toBe('streaming');
  });

  test.each(['noContactAtFirst', 'noContactOnAlternateLinks', 'intermittent'] as const)(
    'reads a strap with the behaviour %s within 30 s',
    async behavior => {
      const { collectReadIds } = await runRotation(STRAP_BEHAVIORS[behavior], 30);

      expect(await collectReadIds(30)).toContain('a');
    },
  );

  test('a frozen strap stays without readings across its reconnections', async () => {
    const { collectReadIds } = await runRotation(STRAP_BEHAVIORS.frozen, 90);

    expect(await collectReadIds(90)).not.toContain('a');
  });
});

test('reconnects a link that reports no contact for 15 s', async () => {
  const strap = createStrap('a', STRAP_BEHAVIORS.noContactOnAlternateLinks);
  const { collectReadIds } = await runSession([strap], 0);

  expect(await collectReadIds(22)).toEqual(['a']);
});

test('keeps a link whose strap pauses for 8 s at a time', async () => {
  const { manager } = await runSession([createStrap('a', STRAP_BEHAVIORS.intermittent)], 60);

  expect(manager.attempts).toHaveLength(1);
});

test.each([
  { type: 'connected', overrides: {} },
  { type: 'broadcasting', overrides: POLAR_BROADCAST },
])('a $type strap that is frozen for 80 s sends no more readings', async ({ overrides }) => {
  const strap = createStrap('a', { ...overrides, ...STRAP_BEHAVIORS.frozen });
  const { collectReadIds } = await runSession([strap], 85);

  expect(await collectReadIds(200)).toEqual([]);
});

test('a steady bpm with varying RR intervals is not frozen', async () => {
  const { collectReadIds } = await runSession([createStrap('a', { rrIntervals: 'varying' })], 120);

  expect(await collectReadIds(1)).toEqual(['a']);
});

describe('discovery', () => {
  async function runDiscovery(overrides: StrapOverrides, seconds: number) {
    const radio = createRadio([createStrap('a', overrides)], { platform: 'ios' });
    radio.source.setTarget({ mode: 'discovery' });
    await advanceTimersBySeconds(seconds);
    return radio;
  }

  test.each(['heldByOtherApp', 'unadvertisedService'] as const)(
    'lists and reads a strap with the behaviour %s',
    async behavior => {
      const { getEvents } = await runDiscovery(STRAP_BEHAVIORS[behavior], 6);

      expect(getEvents('detection')[0]).toMatchObject({ strapId: 'a', name: 'HRM a' });
      expect(getEvents('reading')[0]).toMatchObject({ strapId: 'a', bpm: 150 });
    },
  );

  describe('of a band that advertises 0xFEE0 and has no heart-rate service', () => {
    const overrides = { ...STRAP_BEHAVIORS.unadvertisedService, hasHeartRateService: false };

    test('does not list it', async () => {
      const { getEvents } = await runDiscovery(overrides, 20);

      expect(getEvents('detection')).toEqual([]);
    });

    test('stops after two connections', async () => {
      const { manager } = await runDiscovery(overrides, 60);

      expect(manager.attempts).toHaveLength(2);
    });
  });
});

test('never calls connectedDevices on Android, where it is not thread-safe', async () => {
  const { manager, setSession } = createRadio([createStrap('a')], { platform: 'android' });
  const connectedDevices = jest.spyOn(manager, 'connectedDevices');

  setSession(['a']);
  await advanceTimersBySeconds(5);

  expect(connectedDevices).not.toHaveBeenCalled();
});
