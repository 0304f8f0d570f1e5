import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  fastForwardSeconds,
  pressButton,
  renderAppWithClass,
  renderLiveBoard,
} from '../support/app';
import { ANA, LEO } from '../support/seed';

const MIA = { displayName: 'Mia Chen' };

test('"Rate all" rates the observed students and leaves the strapped ones', async () => {
  await renderLiveBoard({ students: [ANA, LEO, MIA] });
  await advanceSeconds(2);

  await pressButton('Rate all: zone 2, Easy');

  expect(screen.getByLabelText('Ana Ruiz, 150 bpm, Push, Live')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, Easy, 5:00 left$/)).toHaveLength(2);
});

test('a rating expires after 5 minutes', async () => {
  await renderLiveBoard({ students: [LEO] });
  await pressButton('Rate all: zone 3, Steady');

  await advanceSeconds(400);

  expect(screen.getByText('Tap to rate')).toBeOnTheScreen();
  expect(screen.getByText('5 / 30 min')).toBeOnTheScreen();
});

test('"Still the same" is not offered while every hold has over a minute left', async () => {
  await renderLiveBoard({ students: [LEO] });
  await pressButton('Rate all: zone 3, Steady');

  await advanceSeconds(239);

  expect(screen.queryByText('Still the same')).not.toBeOnTheScreen();
});

test('"Still the same" renews each hold at its own zone', async () => {
  await renderLiveBoard({ students: [LEO, MIA] });
  await pressButton('Rate all: zone 3, Steady');
  await advanceSeconds(100);
  await pressButton(/^Mia Chen,/);
  await pressButton('Rate Mia Chen: zone 2, Easy');
  await advanceSeconds(140);

  await pressButton('Still the same');

  expect(screen.getByLabelText('Leo Park, Steady, 5:00 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mia Chen, Easy, 5:00 left')).toBeOnTheScreen();
});

test('"Still the same" restores a rating that expired 2 minutes ago, without the gap', async () => {
  await renderLiveBoard({ students: [LEO] });
  await pressButton('Rate all: zone 3, Steady');
  await fastForwardSeconds(420);

  await pressButton('Still the same');
  await fastForwardSeconds(60);

  expect(screen.getByText('6 / 30 min')).toBeOnTheScreen();
});

test('"Still the same" is not offered 3 minutes after the expiry', async () => {
  await renderLiveBoard({ students: [LEO] });
  await pressButton('Rate all: zone 3, Steady');

  await fastForwardSeconds(480);

  expect(screen.queryByText('Still the same')).not.toBeOnTheScreen();
});

test('a 45-minute lesson for 36 observed students takes 24 taps and measures them all', async () => {
  const students = Array.from({ length: 36 }, (_, index) => ({ displayName: `Pupil ${index}` }));
  await renderAppWithClass({ students });
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Start lesson for 7B');
  await fastForwardSeconds(15);
  await pressButton('Rate all: zone 3, Steady');
  for (const index of [3, 9, 17, 22, 31]) {
    await pressButton(new RegExp(`^Pupil ${index},`));
    await pressButton(`Rate Pupil ${index}: zone 2, Easy`);
  }
  for (let renewalCount = 0; renewalCount < 10; renewalCount += 1) {
    await fastForwardSeconds(250);
    await pressButton('Still the same');
  }
  await fastForwardSeconds(45 * 60 - 15 - 10 * 250);
  await pressButton('End lesson');
  await pressButton('End lesson');
  await advanceSeconds(1);

  expect(pressSpy).toHaveBeenCalledTimes(24);
  expect(screen.getByText('36 of 36')).toBeOnTheScreen();
});

test('"Still the same" says how many students it could not renew', async () => {
  await renderLiveBoard({ students: [LEO, MIA] });
  await pressButton('Rate all: zone 3, Steady');
  await fastForwardSeconds(240);
  await pressButton(/^Mia Chen,/);
  await pressButton('Rate Mia Chen: zone 2, Easy');
  await fastForwardSeconds(250);

  await pressButton('Still the same');

  expect(screen.getByText("Renewed 1 rating. Couldn't renew 1: rate them now.")).toBeOnTheScreen();
});
