import type { Entitlement } from '../../src/domain/entitlement';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushUpdates, pressButton, renderApp, typeText } from './app';
import { seedClass } from './seed';

/** Renders the app for a subscriber, with the classes 7B and 9C. */
export async function renderProApp() {
  const services = createFakeServices();
  services.billing.isSubscribed = true;
  await seedClass(services);
  await seedClass(services, { name: '9C' });
  return renderApp(services);
}

export async function submitNewClass(name: string) {
  await pressButton('New class');
  await typeText('Class name', name);
  await pressButton('Create class');
}

/** Leaves the next call of `method` unanswered until the returned function is called. */
export function deferResponse(
  { billing }: FakeServices,
  method: 'getEntitlement' | 'purchasePro' | 'restore',
) {
  let resolveResponse: (entitlement: Entitlement) => void;
  const response = new Promise<Entitlement>(resolve => {
    resolveResponse = resolve;
  });
  jest.spyOn(billing, method).mockReturnValueOnce(response);

  return async (isPro: boolean) => {
    resolveResponse({ isPro, checkedAt: new Date().toISOString() });
    await flushUpdates();
  };
}
