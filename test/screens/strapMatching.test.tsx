import { act, screen } from '@testing-library/react-native';
import { advanceSeconds, pressButton, pressByRole } from '../support/app';
import { LEO } from '../support/seed';
import {
  getOption,
  getStrapTitles,
  NEW_STRAP,
  pressOption,
  renderStrapsTab,
} from '../support/straps';

const NAME = 'Dual HR';
const ANA_WITH_MISSING_STRAP = {
  displayName: 'Ana Ruiz',
  strap: { id: 'old-00001', name: NAME, label: 'Blue 07' },
};

/** Ana's strap has no serial number, and is in range under another identifier. */
function renderNewTablet() {
  return renderStrapsTab([{ id: 'new-3F:2A', name: NAME, bpm: 90 }], {
    students: [ANA_WITH_MISSING_STRAP],
  });
}

test('straps with one name get the end of their identifier', async () => {
  const straps = ['C4:3F:2A', 'C4:91:0B'].map(id => ({ id, name: NAME, bpm: 90 }));

  await renderStrapsTab(straps, { students: [LEO] });

  expect(getStrapTitles()).toEqual(['Dual HR (3F:2A)', 'Dual HR (91:0B)']);
});

test('a strap is not called out of range while Bluetooth is off', async () => {
  const { heartRateSource } = await renderStrapsTab();

  act(() => heartRateSource.setBluetoothState('off'));
  await advanceSeconds(15);

  expect(getOption('Blue 07')).toHaveAccessibleName(
    'Blue 07, Ana Ruiz, Needs Bluetooth, HRM 40213',
  );
});

describe('Match', () => {
  test('is suggested when a missing strap and a new one have the same name', async () => {
    await renderNewTablet();

    expect(screen.getByText(/Tap it, then Match/)).toBeOnTheScreen();
  });

  test('gives the new strap the label and the wearer', async () => {
    await renderNewTablet();
    await pressByRole('radio', /^Dual HR/);
    await pressButton(/^Match/);

    await pressOption('Blue 07');

    expect(getOption('Blue 07')).toHaveAccessibleName(/^Blue 07, Ana Ruiz, 90 bpm/);
  });

  test('from the missing strap leaves one row', async () => {
    await renderNewTablet();
    await pressOption('Blue 07');
    await pressButton(/^Match/);

    await pressByRole('radio', /^Dual HR/);

    expect(getStrapTitles()).toEqual(['Blue 07']);
  });

  test('can be undone', async () => {
    await renderNewTablet();
    await pressOption('Blue 07');
    await pressButton(/^Match/);
    await pressByRole('radio', /^Dual HR/);

    await pressButton('Undo');

    expect(getStrapTitles()).toEqual(['Blue 07', 'Dual HR (3F:2A)']);
  });

  test('is not offered while every known strap is in range', async () => {
    await renderStrapsTab([NEW_STRAP]);

    await pressOption('HRM 50001');

    expect(screen.queryByText('Match')).not.toBeOnTheScreen();
  });
});
