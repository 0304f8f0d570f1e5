import { PressGuard } from '../../src/components/ui/AppPressable/pressGuard';

const FIRST_PRESS = { actionKey: 'delete', pageX: 100, pageY: 100, timeMs: 1000 };

test.each([
  ['another control at the same point', { actionKey: 'confirm', timeMs: 1150 }, false],
  [
    'another control after 400 ms, 24 points away',
    { actionKey: 'confirm', timeMs: 1400, pageX: 124 },
    false,
  ],
  ['another control after 401 ms', { actionKey: 'confirm', timeMs: 1401 }, true],
  ['another control 25 points away', { actionKey: 'confirm', timeMs: 1150, pageY: 125 }, true],
  ['the same control', { timeMs: 1150 }, true],
])('a second press on %s', (_, changes, isAccepted) => {
  const guard = new PressGuard();
  guard.acceptPress(FIRST_PRESS);

  expect(guard.acceptPress({ ...FIRST_PRESS, ...changes })).toBe(isAccepted);
});
