import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  openTab,
  pressButton,
  pressByRole,
  renderAppWithClass,
  renderLiveBoard,
  typeText,
} from '../support/app';
import { STRAP_ID, type ClassSeed } from '../support/seed';

function createClassSeed(bpm: number, age?: number): ClassSeed {
  return { students: [{ displayName: 'Ana Ruiz', age, strap: { id: STRAP_ID, bpm } }] };
}

async function saveField(rowLabel: string, fieldLabel: string, text: string) {
  await pressButton(rowLabel);
  await typeText(fieldLabel, text);
  await pressButton('Save');
}

async function changeBeforeSession(changeSetting: () => Promise<void>) {
  await openTab('Settings');
  await changeSetting();
  await openTab('Classes');
  await pressButton('Start lesson for 7B');
}

async function changeDuringSession(changeSetting: () => void | Promise<void>) {
  await pressButton('Back to classes');
  await openTab('Settings');
  await changeSetting();
  await pressButton('Back to lesson');
}

// With the default settings, 140 bpm is the lowest reading in Push.
describe.each([
  {
    setting: 'the formula',
    age: 12,
    changeSetting: () => pressByRole('radio', '220 − age'),
  },
  {
    setting: 'the default max HR',
    changeSetting: () => saveField('Default max HR', 'Max HR in bpm', '210'),
  },
  {
    setting: 'a threshold',
    changeSetting: () => saveField('Zone thresholds', 'Zone 4 (%)', '75'),
  },
])('a change to $setting', ({ age, changeSetting }) => {
  test('moves 140 bpm to Steady in the next lesson', async () => {
    await renderAppWithClass(createClassSeed(140, age));

    await changeBeforeSession(changeSetting);
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: /^Ana Ruiz, 140 bpm, Steady/ })).toBeOnTheScreen();
  });

  test('leaves 140 bpm in Push in the running lesson', async () => {
    await renderLiveBoard(createClassSeed(140, age));

    await changeDuringSession(changeSetting);
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: /^Ana Ruiz, 140 bpm, Push/ })).toBeOnTheScreen();
  });
});

describe('a first MVPA zone of 5', () => {
  const changeSetting = () => pressByRole('radio', '5');

  test('stops Push from counting in the next lesson', async () => {
    await renderAppWithClass(createClassSeed(150));

    await changeBeforeSession(changeSetting);
    await advanceSeconds(62);

    expect(screen.getByText('0 / 30 min')).toBeOnTheScreen();
  });

  test('leaves Push counting in the running lesson', async () => {
    await renderLiveBoard(createClassSeed(150));

    await changeDuringSession(changeSetting);
    await advanceSeconds(62);

    expect(screen.getByText('1 / 30 min')).toBeOnTheScreen();
  });
});

// A reading of 0 is no reading, so the signal is lost.
describe.each([
  { label: 'Sustained max effort', bpm: 190, seconds: 125 },
  { label: 'Low effort', bpm: 80, seconds: 185 },
  { label: 'Signal lost', bpm: 0, seconds: 35 },
])('the "$label" alert in the running lesson', ({ label, bpm, seconds }) => {
  async function meetAlertCondition(changeSetting: () => void) {
    const { heartRateSource } = await renderLiveBoard(createClassSeed(150));
    await advanceSeconds(2);
    await changeDuringSession(changeSetting);
    heartRateSource.startStream({ id: STRAP_ID, bpm });
    await advanceSeconds(seconds);
  }

  function toggleSwitch() {
    fireEvent.press(screen.getByRole('switch', { name: label }));
  }

  test('is not raised once switched off', async () => {
    await meetAlertCondition(() => toggleSwitch());

    expect(screen.queryByRole('button', { name: /^Acknowledge/ })).not.toBeOnTheScreen();
  });

  test('is raised once a tap on its row switches it on again', async () => {
    await meetAlertCondition(() => {
      toggleSwitch();
      fireEvent.press(screen.getByText(label));
    });

    expect(screen.getByRole('button', { name: /^Acknowledge/ })).toBeOnTheScreen();
  });
});
