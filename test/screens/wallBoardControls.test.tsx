import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressAndroidBack } from '../support/androidBack';
import { advanceSeconds, pressButton, restartApp } from '../support/app';
import { createSegments, STRAP_ID } from '../support/seed';
import { recordTextRenders } from '../support/textRenders';
import {
  getLongPressHint,
  openTeacherControls,
  READING_DELAY_SECONDS,
  renderWallBoard,
} from '../support/wallBoard';

const SEGMENTS = createSegments({ 'Warm-up': 5, Relay: 10 });

async function pressTeacherControl(name: string) {
  await openTeacherControls();
  await pressButton(name);
}

describe('opening the panel', () => {
  test('a long press on a tile opens it', async () => {
    await renderWallBoard();

    await userEvent.longPress(screen.getByText('AR'), { duration: 1000 });

    expect(screen.getByText('Teacher controls')).toBeOnTheScreen();
  });

  test('a press of 600 ms does not open it', async () => {
    await renderWallBoard();

    await userEvent.longPress(screen.getByText('AR'), { duration: 600 });

    expect(screen.queryByText('Teacher controls')).not.toBeOnTheScreen();
  });

  test("the hint's accessibility action opens it", async () => {
    await renderWallBoard();

    fireEvent(getLongPressHint(), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(screen.getByText('Teacher controls')).toBeOnTheScreen();
  });

  test('it renders no name or bpm', async () => {
    await renderWallBoard({ segments: SEGMENTS });
    await advanceSeconds(READING_DELAY_SECONDS);

    const texts = await recordTextRenders(openTeacherControls);

    expect(texts).toContain('Teacher controls');
    expect(texts.join()).not.toMatch(/Ana|Leo|150/);
  });
});

describe('leaving the wall board', () => {
  test('Android Back does not leave it', async () => {
    await renderWallBoard();

    await pressAndroidBack();

    expect(screen.getByText('Our active minutes')).toBeOnTheScreen();
  });

  test('"Back to wall board" closes only the panel', async () => {
    await renderWallBoard();

    await pressTeacherControl('Back to wall board');

    expect(screen.queryByText('Teacher controls')).not.toBeOnTheScreen();
    expect(screen.getByText('Our active minutes')).toBeOnTheScreen();
  });

  test('the panel says that names will appear', async () => {
    await renderWallBoard();

    await openTeacherControls();

    expect(screen.getByText('Names and heart rates will appear.')).toBeOnTheScreen();
  });

  test('"Show teacher board" opens the live board', async () => {
    await renderWallBoard();

    await pressTeacherControl('Show teacher board');

    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });
});

describe('rating', () => {
  async function renderExpiringRating() {
    await renderWallBoard();
    await pressTeacherControl('Rate all: zone 3, Steady');
    await advanceSeconds(240);
  }

  test('a zone button rates only the observed students', async () => {
    await renderWallBoard();
    await advanceSeconds(READING_DELAY_SECONDS);

    await pressTeacherControl('Rate all: zone 3, Steady');

    expect(screen.getByLabelText('LP, Steady')).toBeOnTheScreen();
    expect(screen.getByLabelText('AR, Push')).toBeOnTheScreen();
  });

  test('a rating closes the panel', async () => {
    await renderWallBoard();

    await pressTeacherControl('Rate all: zone 3, Steady');

    expect(screen.queryByText('Teacher controls')).not.toBeOnTheScreen();
  });

  test('"Undo rating" in the reopened panel restores the previous rating', async () => {
    await renderWallBoard();
    await pressTeacherControl('Rate all: zone 3, Steady');
    await pressTeacherControl('Rate all: zone 1, Rest');
    await advanceSeconds(10);

    await pressTeacherControl('Undo rating');

    expect(screen.getByLabelText('LP, Steady')).toBeOnTheScreen();
  });

  test('"Undo rating" is not offered after a minute', async () => {
    await renderWallBoard();
    await pressTeacherControl('Rate all: zone 3, Steady');
    await advanceSeconds(60);

    await openTeacherControls();

    expect(screen.queryByText('Undo rating')).not.toBeOnTheScreen();
  });

  test('"Still the same" keeps the panel open for a student whom it could not renew', async () => {
    const services = await renderWallBoard();
    await pressTeacherControl('Rate all: zone 3, Steady');
    await advanceSeconds(READING_DELAY_SECONDS);
    services.heartRateSource.stopStream(STRAP_ID);
    await advanceSeconds(240);

    await pressTeacherControl('Still the same');

    expect(screen.getByText('Rate the 1 student with no zone.')).toBeOnTheScreen();
  });

  test('the hint changes when a rating has a minute left', async () => {
    await renderExpiringRating();

    expect(screen.getByText('Press and hold to renew ratings')).toBeOnTheScreen();
  });

  test('"Still the same" keeps a rating beyond 5 minutes', async () => {
    await renderExpiringRating();

    await pressTeacherControl('Still the same');
    await advanceSeconds(120);

    expect(screen.getByLabelText('LP, Steady')).toBeOnTheScreen();
  });
});

describe('segments', () => {
  test('Skip starts the next segment with its full countdown', async () => {
    await renderWallBoard({ segments: SEGMENTS });

    await pressTeacherControl('Skip');

    expect(screen.getByText('Relay')).toBeOnTheScreen();
    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  test('"Undo skip" returns to the skipped segment', async () => {
    await renderWallBoard({ segments: SEGMENTS });
    await pressTeacherControl('Skip');

    await pressButton('Undo skip');

    expect(screen.getByText('Warm-up')).toBeOnTheScreen();
  });

  test('Skip is disabled in extra time', async () => {
    await renderWallBoard({ segments: createSegments({ Relay: 10 }) });

    await pressTeacherControl('Skip');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
  });

  test('a lesson without a plan has no Skip', async () => {
    await renderWallBoard();

    await openTeacherControls();

    expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
  });
});

describe('hiding initials', () => {
  test('leaves the goal and the donut', async () => {
    await renderWallBoard();
    await advanceSeconds(READING_DELAY_SECONDS);

    await pressTeacherControl('Hide initials');

    expect(screen.queryByText('AR')).not.toBeOnTheScreen();
    expect(screen.getByText('Our active minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Zone mix, Push, No zone')).toBeOnTheScreen();
  });

  test('persists across a restart', async () => {
    const services = await renderWallBoard();
    await pressTeacherControl('Hide initials');

    await restartApp(services);
    await pressButton('Resume');

    expect(screen.getByText('Our active minutes')).toBeOnTheScreen();
    expect(screen.queryByText('AR')).not.toBeOnTheScreen();
  });

  test('"Show initials" restores the tiles', async () => {
    await renderWallBoard({ hidesInitials: true });

    await pressTeacherControl('Show initials');

    expect(screen.getByText('AR')).toBeOnTheScreen();
  });
});
