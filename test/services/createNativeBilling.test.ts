import { Linking, Platform } from 'react-native';
import { BillingError } from '../../src/services/billing/Billing';
import { createNativeBilling } from '../../src/services/billing/createNativeBilling';
import StoreBilling from '../../src/services/specs/NativeStoreBilling';

jest.mock('../../src/services/specs/NativeStoreBilling', () => ({
  getProduct: jest.fn(),
  hasEntitlement: jest.fn(),
  purchaseProduct: jest.fn(),
  restorePurchase: jest.fn(),
}));

const nativeModule = jest.mocked(StoreBilling);
const billing = createNativeBilling();
const LISTING = { title: 'Rallybeat Pro', displayPrice: '$29.99' };

function createNativeError(code: string): Error {
  return Object.assign(new Error('Store request failed'), { code });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['P7D', 7, 'day'],
  ['P1W', 1, 'week'],
  ['P12M', 12, 'month'],
  ['P1Y', 1, 'year'],
])('parses the billing period %s', async (billingPeriod, periodCount, periodUnit) => {
  nativeModule.getProduct.mockResolvedValue({ ...LISTING, billingPeriod });

  expect(await billing.getProduct()).toEqual({ ...LISTING, periodCount, periodUnit });
});

test('rejects a billing period with two units', async () => {
  nativeModule.getProduct.mockResolvedValue({ ...LISTING, billingPeriod: 'P1Y6M' });

  await expect(billing.getProduct()).rejects.toBeInstanceOf(BillingError);
});

describe.each([
  ['getEntitlement', 'hasEntitlement'],
  ['purchasePro', 'purchaseProduct'],
  ['restore', 'restorePurchase'],
] as const)('%s', (method, nativeMethod) => {
  test.each([true, false])('timestamps the store result %s', async isPro => {
    nativeModule[nativeMethod].mockResolvedValue(isPro);

    expect(await billing[method]()).toEqual({ isPro, checkedAt: '2027-01-08T09:00:00.000Z' });
  });

  test('converts a native rejection to a BillingError', async () => {
    nativeModule[nativeMethod].mockRejectedValue(createNativeError('offline'));

    await expect(billing[method]()).rejects.toBeInstanceOf(BillingError);
  });
});

test('purchases the product "rallybeat_pro"', async () => {
  nativeModule.purchaseProduct.mockResolvedValue(true);

  await billing.purchasePro();

  expect(nativeModule.purchaseProduct).toHaveBeenLastCalledWith('rallybeat_pro');
});

test.each(['cancelled', 'pending', 'offline', 'refused'])('keeps the error code %s', async code => {
  nativeModule.purchaseProduct.mockRejectedValue(createNativeError(code));

  await expect(billing.purchasePro()).rejects.toMatchObject({ code });
});

test('reports an unknown error code as refused', async () => {
  nativeModule.purchaseProduct.mockRejectedValue(createNativeError('EUNSPECIFIED'));

  await expect(billing.purchasePro()).rejects.toMatchObject({ code: 'refused' });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?sku=rallybeat_pro&package=com.rallybeat.app',
  ],
] as const)("opens the store's subscription page on %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);

  await billing.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
