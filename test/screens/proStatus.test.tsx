import { screen } from '@testing-library/react-native';
import type { BillingOutcome } from '../../dev/FakeBilling';
import {
  advanceSeconds,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
} from '../support/app';
import { deferResponse, renderProApp, submitNewClass } from '../support/billing';

describe('the Pro card in Settings', () => {
  test('shows the Pro plan after a purchase', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton('Get Pro');
    await pressButton('Subscribe');

    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });

  test('restores a subscription', async () => {
    const { billing } = await renderApp();
    await openTab('Settings');
    billing.isSubscribed = true;

    await pressButton('Restore purchases');

    expect(screen.getByText('Pro is restored')).toBeOnTheScreen();
    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });

  test.each<[BillingOutcome, RegExp]>([
    ['success', /^No active subscription found/],
    ['offline', /^Couldn't reach the App Store/],
    ['refused', /^Couldn't restore Pro/],
  ])('explains why a restore with the outcome %s brought no Pro', async (outcome, expectedText) => {
    const { billing } = await renderApp();
    await openTab('Settings');
    billing.outcome = outcome;

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the store's subscription settings", async () => {
    const { billing } = await renderProApp();
    await openTab('Settings');

    await pressButton('Manage subscription');

    expect(billing.openSettingsCount).toBe(1);
  });
});

describe('the cached entitlement', () => {
  test.each(['offline', 'timeout'] as const)(
    'allows a class at a launch with %s',
    async outcome => {
      const services = await renderProApp();
      services.billing.outcome = outcome;
      await restartApp(services);
      await advanceSeconds(5);

      await submitNewClass('8A');
      await restartApp(services);

      expect(screen.getByText('8A · 0 students')).toBeOnTheScreen();
    },
  );

  test('survives a failed restore', async () => {
    const { billing } = await renderProApp();
    await openTab('Settings');
    billing.outcome = 'refused';

    await pressButton('Restore purchases');

    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });

  test('is not lowered by a query that started before the purchase', async () => {
    const services = await renderApp();
    const resolveQuery = deferResponse(services, 'getEntitlement');
    await setAppState('active');
    await openTab('Settings');
    await pressButton('Get Pro');
    await pressButton('Subscribe');

    await resolveQuery(false);

    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });

  test('follows the newer of two overlapping queries', async () => {
    const services = await renderApp();
    await openTab('Settings');
    const resolveOlderQuery = deferResponse(services, 'getEntitlement');
    await setAppState('active');
    const resolveNewerQuery = deferResponse(services, 'getEntitlement');
    await setAppState('active');

    await resolveOlderQuery(false);
    await resolveNewerQuery(true);

    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });
});

describe('after Pro lapses', () => {
  async function renderLapsedApp() {
    const services = await renderProApp();
    services.billing.isSubscribed = false;
    await setAppState('active');
    return services;
  }

  test('an offline launch shows the free plan', async () => {
    const services = await renderLapsedApp();
    services.billing.outcome = 'offline';

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test.each(['7B', '9C'])('class %s still runs a lesson', async className => {
    await renderLapsedApp();

    await pressButton(`Start lesson for ${className}`);
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: /^Ana Ruiz, 150 bpm/ })).toBeOnTheScreen();
  });

  test('a new class opens the paywall', async () => {
    await renderLapsedApp();

    await submitNewClass('8A');

    expect(screen.getByText('Add more classes with Pro')).toBeOnTheScreen();
  });
});
