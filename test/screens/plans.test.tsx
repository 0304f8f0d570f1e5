import { screen } from '@testing-library/react-native';
import { deletePlan } from '../../src/store/actions/plans';
import { selectLiveSession } from '../../src/store/session/SessionLifecycle';
import { launchSession } from '../storage/storageSupport';
import { pressButton, pressByRole, typeText } from '../support/app';
import { enterSegment, renderPlans } from '../support/plans';
import { createSegments } from '../support/seed';

const GAMES = createSegments({ Games: 20 });
const CIRCUIT = createSegments({ Circuit: 30 });

/** Returns to Classes, and lists the plan on each class card. */
async function listCardPlans() {
  await pressButton('Back');
  await pressButton('Back');
  return screen
    .getAllByRole('button', { name: /^Plan for/ })
    .map(link => link.props.accessibilityLabel.replace('Plan for ', ''));
}

test("a class's first segment creates its plan", async () => {
  await renderPlans();

  await enterSegment('Relay', '7');
  await pressButton('Add segment');

  expect(await listCardPlans()).toEqual(['7B: 7B plan · 7 min', '8A: No plan']);
});

test('selecting a plan changes no class', async () => {
  await renderPlans(GAMES, CIRCUIT);

  await pressByRole('radio', /^8A plan/);

  expect(await listCardPlans()).toEqual(['7B: 7B plan · 20 min', '8A: 8A plan · 30 min']);
});

test('a shared plan names the classes that use it', async () => {
  await renderPlans(GAMES, CIRCUIT);
  await pressByRole('radio', /^8A plan/);

  await pressButton('Use for 7B');

  expect(screen.getByText('Used by 7B and 8A')).toBeOnTheScreen();
});

test('Undo of "Use for all classes" gives each class its previous plan', async () => {
  await renderPlans(GAMES, CIRCUIT);
  await pressButton('Use for all classes');

  await pressButton('Undo');

  expect(await listCardPlans()).toEqual(['7B: 7B plan · 20 min', '8A: 8A plan · 30 min']);
});

test('a starter plan is copied under its own name', async () => {
  await renderPlans();
  await pressButton('New plan');

  await pressByRole('radio', /^Fitness circuits/);
  await pressButton('Create plan');

  expect(screen.getByText('Fitness circuits · 40 min')).toBeOnTheScreen();
});

describe("a plan's menu", () => {
  async function selectMenuItem(label: string) {
    await renderPlans(GAMES, CIRCUIT);
    await pressButton('More for 7B plan');
    await pressButton(label);
  }

  test('duplicates it under a free name', async () => {
    await selectMenuItem('Duplicate');

    expect(screen.getByText('7B plan 2 · 20 min')).toBeOnTheScreen();
  });

  test("refuses another plan's name", async () => {
    await selectMenuItem('Rename');

    await typeText('Plan name', '8a PLAN');
    await pressButton('Save');

    expect(screen.getByText('Another plan has this name')).toBeOnTheScreen();
  });

  test('deletes it, which leaves its class without a plan', async () => {
    await selectMenuItem('Delete');

    await pressButton('Delete plan');

    expect(await listCardPlans()).toEqual(['7B: No plan', '8A: 8A plan · 30 min']);
  });
});

test('deleting a plan does not change the session that runs it', async () => {
  const { stores, classId } = await launchSession({ segments: GAMES });

  deletePlan(stores, `plan-${classId}`);

  expect(selectLiveSession(stores.sessionStore.getState())?.segments).toEqual(GAMES);
});
