import { screen } from '@testing-library/react-native';
import { advanceSeconds, pressButton } from '../support/app';
import { renderStrapsTab } from '../support/straps';

/** Ana Ruiz wears Blue 07, which is named "HRM 40213" and sends 150 bpm. */
async function startCheck() {
  const services = await renderStrapsTab([{ id: 'strap-2', name: 'HRM 50001', bpm: 0, rssi: -90 }]);
  await pressButton('Strap check');
  await pressButton('Start check');
  return services;
}

test('says after one minute which straps work', async () => {
  await startCheck();

  await advanceSeconds(60);

  expect(screen.getByText('1 of 2 straps updating')).toBeOnTheScreen();
  expect(screen.getByText('No pulse')).toBeOnTheScreen();
  expect(screen.getByText('Weak signal')).toBeOnTheScreen();
});

test('gives no verdict before the minute has passed', async () => {
  await startCheck();

  await advanceSeconds(5);

  expect(screen.getByText('Checking…')).toBeOnTheScreen();
  expect(screen.queryByText('No pulse')).toBeNull();
});

test('keeps the screen on until the teacher leaves', async () => {
  const { keepAwake } = await startCheck();
  expect(keepAwake.isEnabled).toBe(true);

  await pressButton('Back');

  expect(keepAwake.isEnabled).toBe(false);
});

test('Share details exports numbered straps, without names, labels or heart rates', async () => {
  const { reportExporter } = await startCheck();
  const shareSpy = jest.spyOn(reportExporter, 'shareCsv');
  await advanceSeconds(60);

  await pressButton('Share details');

  const { csv } = shareSpy.mock.calls[0]![0];
  expect(csv).toContain('1,working,1,-60,false,59,0,0,0\r\n2,noPulse,,-90,false,0,0,0,0');
  expect(csv).not.toMatch(/Ana|Blue|HRM|strap-|150/);
});
