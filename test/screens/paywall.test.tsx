import { fireEvent, screen } from '@testing-library/react-native';
import type { BillingOutcome } from '../../dev/FakeBilling';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  doublePressButton,
  pressButton,
  renderAppWithClass,
  setAppState,
} from '../support/app';
import { deferResponse, submitNewClass } from '../support/billing';

const PAYWALL_TITLE = 'Add more classes with Pro';

let services: FakeServices;

beforeEach(async () => {
  services = await renderAppWithClass({ students: [] });
});

async function subscribeWithOutcome(outcome: BillingOutcome) {
  await submitNewClass('8A');
  services.billing.outcome = outcome;
  await pressButton('Subscribe');
  await advanceSeconds(outcome === 'timeout' ? 5 : 0);
}

async function subscribeOutsideApp() {
  services.billing.isSubscribed = true;
  await setAppState('active');
}

function getStoredClassNames() {
  const classes: { name: string }[] = JSON.parse(services.storage.values.get('classes') ?? '[]');
  return classes.map(({ name }) => name);
}

describe('a second class', () => {
  test('acceptance 12: opens the paywall for a free user, and is not created', async () => {
    await submitNewClass('8A');

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(getStoredClassNames()).toEqual(['7B']);
  });

  test('acceptance 12: is created after a purchase', async () => {
    await subscribeWithOutcome('success');

    expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test('is created after a restore', async () => {
    await submitNewClass('8A');
    services.billing.isSubscribed = true;

    await pressButton('Restore purchases');

    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test('is created when a pending purchase is approved', async () => {
    await subscribeWithOutcome('pending');

    await subscribeOutsideApp();

    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test('is created once when a refresh and the purchase both report Pro', async () => {
    const resolvePurchase = deferResponse(services, 'purchasePro');
    await subscribeWithOutcome('success');

    await subscribeOutsideApp();
    await resolvePurchase(true);

    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test('is created despite Android Back during the purchase', async () => {
    const resolvePurchase = deferResponse(services, 'purchasePro');
    await subscribeWithOutcome('success');

    fireEvent(screen.getByText(PAYWALL_TITLE), 'requestClose');
    await resolvePurchase(true);

    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test.each([
    ['Privacy', 'Privacy policy'],
    ['Terms', 'Terms of use'],
  ])('is still pending after reading %s', async (link, title) => {
    await submitNewClass('8A');
    await pressButton(link);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Subscribe');

    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test('is not created when Pro arrives after "Not now"', async () => {
    await submitNewClass('8A');
    await pressButton('Not now');

    await subscribeOutsideApp();

    expect(getStoredClassNames()).toEqual(['7B']);
  });
});

describe('the price', () => {
  test("is the store's, with its title, period and renewal terms", async () => {
    await submitNewClass('8A');

    for (const text of ['Rallybeat Pro', '$59.99', 'per year', /renews automatically/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('names a period of several months', async () => {
    jest
      .spyOn(services.billing, 'getProduct')
      .mockResolvedValue({ title: 'Pro', displayPrice: '£9', periodUnit: 'month', periodCount: 3 });

    await submitNewClass('8A');

    expect(screen.getByText('every 3 months')).toBeOnTheScreen();
  });

  test('must load before Subscribe is enabled', async () => {
    services.billing.outcome = 'timeout';

    await submitNewClass('8A');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('times out after 10 s without a response', async () => {
    jest.spyOn(services.billing, 'getProduct').mockReturnValue(new Promise(() => {}));
    await submitNewClass('8A');

    await advanceSeconds(11);

    expect(screen.getByText("Couldn't get the price")).toBeOnTheScreen();
  });

  test('loads on "Try again", which buys nothing', async () => {
    services.billing.outcome = 'offline';
    await submitNewClass('8A');
    services.billing.outcome = 'success';

    await pressButton('Try again');

    expect(screen.getByText('$59.99')).toBeOnTheScreen();
    expect(services.billing.purchaseCount).toBe(0);
  });
});

describe('a store request', () => {
  test.each<[BillingOutcome, string]>([
    ['cancelled', 'Subscribe'],
    ['pending', 'Purchase pending'],
    ['refused', "The purchase didn't go through"],
    ['offline', "Couldn't reach the App Store"],
    ['timeout', "Couldn't reach the App Store"],
  ])('with the outcome %s shows "%s" and creates no class', async (outcome, expectedText) => {
    await subscribeWithOutcome(outcome);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getStoredClassNames()).toEqual(['7B']);
  });

  test.each(['refused', 'offline', 'timeout'] as const)(
    'can be retried after %s',
    async outcome => {
      await subscribeWithOutcome(outcome);
      services.billing.outcome = 'success';

      await pressButton('Try again');

      expect(getStoredClassNames()).toEqual(['7B', '8A']);
    },
  );

  test('is sent once for a double tap on Subscribe', async () => {
    await submitNewClass('8A');

    await doublePressButton('Subscribe');

    expect(services.billing.purchaseCount).toBe(1);
  });

  test.each([
    ['Subscribe', 'purchasePro'],
    ['Restore purchases', 'restore'],
  ] as const)('from %s still succeeds after 10 minutes', async (label, method) => {
    const resolveRequest = deferResponse(services, method);
    await submitNewClass('8A');
    await pressButton(label);

    await advanceSeconds(600);
    await resolveRequest(true);

    expect(getStoredClassNames()).toEqual(['7B', '8A']);
  });

  test('to restore says when it finds no subscription', async () => {
    await submitNewClass('8A');

    await pressButton('Restore purchases');

    expect(screen.getByText('No active subscription found')).toBeOnTheScreen();
  });
});
