import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, openTab, pressButton, renderApp } from '../support/app';
import { deferResponse } from '../support/billing';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Settings');
});

describe.each(['Settings', 'the paywall'])('an unanswered restore in %s', location => {
  beforeEach(async () => {
    if (location === 'the paywall') {
      await pressButton('Get Pro');
    }
    deferResponse(services, 'restore');
    await pressButton('Restore purchases');
    await advanceSeconds(30);
  });

  test('times out after 30 s', () => {
    expect(screen.getByText(/^No answer from the App Store/)).toBeOnTheScreen();
  });

  test('is repeated by "Try again", which buys nothing', async () => {
    services.billing.isSubscribed = true;

    await pressButton('Try again');

    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
    expect(services.billing.purchaseCount).toBe(0);
  });
});

describe('an unanswered purchase', () => {
  let resolvePurchase: (isPro: boolean) => Promise<void>;

  beforeEach(async () => {
    resolvePurchase = deferResponse(services, 'purchasePro');
    await pressButton('Get Pro');
    await pressButton('Subscribe');
  });

  test('offers "Try again" after 2 minutes', async () => {
    await advanceSeconds(120);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test.each([10, 600])('is reported when it completes %i s after "Not now"', async seconds => {
    await pressButton('Not now');
    await advanceSeconds(seconds);

    await resolvePurchase(true);

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });
});
