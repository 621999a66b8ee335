import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createStorage } from '../storage/recordStore';
import { createBilling, FREE_ENTITLEMENT, STORE_TIMEOUT_MS } from './createBilling';
import { PLAN_LIMITS } from './planLimits';

const DAY_MS = 24 * 60 * 60 * 1000;

async function launchBilling(services = createFakeServices()) {
  const { records } = createStorage(services.keyValueStore, services.clock);
  const billing = createBilling({ services, records });
  await billing.load();
  await services.clock.advanceTime(0);
  return { billing, services, records, getTier: () => billing.store.getState().tier };
}

describe('a purchase', () => {
  test('starts a 7-day trial', async () => {
    const { billing, services } = await launchBilling();
    await billing.purchase('yearly');
    const endTime = services.clock.getTime() + 7 * DAY_MS;
    expect(billing.store.getState()).toEqual({
      tier: 'pro',
      period: 'yearly',
      trialEndsAt: endTime,
      expiresAt: endTime,
    });
  });

  test('has no second trial', async () => {
    const { billing, services } = await launchBilling();
    await billing.purchase('yearly');
    await services.clock.advanceTime(8 * DAY_MS);
    await billing.purchase('monthly');
    expect(billing.store.getState()).toMatchObject({ tier: 'pro', trialEndsAt: null });
  });

  test.each(['cancelled', 'unavailable', 'failed'])('that is %s keeps the tier', async code => {
    const { billing, services, getTier } = await launchBilling();
    services.billingService.setOutcome(code);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code });
    expect(getTier()).toBe('free');
  });

  test('from a slow store fails, and buys nothing later', async () => {
    const { billing, services } = await launchBilling();
    services.billingService.setOutcome('slow');
    const errorCode = billing.purchase('yearly').catch(error => error.code);
    await services.clock.advanceTime(STORE_TIMEOUT_MS);
    expect(await errorCode).toBe('unavailable');
    await services.clock.advanceTime(DAY_MS);
    expect(services.billingService.purchaseCount).toBe(0);
  });

  test('that is requested twice at once buys once', async () => {
    const { billing, services } = await launchBilling();
    await Promise.all([billing.purchase('yearly'), billing.purchase('yearly')]);
    expect(services.billingService.purchaseCount).toBe(1);
  });

  test('is unavailable in a build without a store', async () => {
    const { billing } = await launchBilling({ ...createFakeServices(), billingService: null });
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('is not undone by an older response of the store', async () => {
    const { billing, services, getTier } = await launchBilling();
    const staleEntitlement = billing.store.getState();
    let resolveRequest;
    services.billingService.currentEntitlement = () =>
      new Promise(resolve => (resolveRequest = resolve));
    const refresh = billing.refresh();
    await billing.purchase('yearly');
    resolveRequest(staleEntitlement);
    await refresh;
    expect(getTier()).toBe('pro');
  });
});

describe('the entitlement', () => {
  test('is cached for an offline launch', async () => {
    const { billing, services } = await launchBilling();
    await billing.purchase('yearly');
    services.networkMonitor.setStatus({ isOnline: false });
    expect((await launchBilling(services)).getTier()).toBe('pro');
  });

  test('ends at its expiry while the app is open and offline', async () => {
    const { billing, services, getTier } = await launchBilling();
    await billing.purchase('yearly');
    services.networkMonitor.setStatus({ isOnline: false });
    await services.clock.advanceTime(7 * DAY_MS - 1);
    expect(getTier()).toBe('pro');
    await services.clock.advanceTime(1);
    expect(getTier()).toBe('free');
  });

  test('ends at its expiry even if no timer ran', async () => {
    const { billing, services } = await launchBilling();
    await billing.purchase('yearly');
    services.clock.startTime += 7 * DAY_MS;
    expect(billing.getPlanLimits()).toBe(PLAN_LIMITS.free);
  });

  test('continues if the store renewed it', async () => {
    const { billing, services, getTier } = await launchBilling();
    await billing.purchase('yearly');
    await services.billingService.setPlan('yearly');
    await services.clock.advanceTime(8 * DAY_MS);
    expect(getTier()).toBe('pro');
  });

  test('follows the later of two overlapping requests', async () => {
    const { billing, services, getTier } = await launchBilling();
    const resolvers = [];
    services.billingService.currentEntitlement = () =>
      new Promise(resolve => resolvers.push(resolve));
    const refreshes = [billing.refresh(), billing.refresh()];
    resolvers[0](FREE_ENTITLEMENT);
    await refreshes[0];
    resolvers[1]({ ...FREE_ENTITLEMENT, tier: 'pro' });
    await refreshes[1];
    expect(getTier()).toBe('pro');
  });

  test('is not restored once it has expired', async () => {
    const { billing, services } = await launchBilling();
    await services.billingService.setPlan('monthly', services.clock.getTime() - 1);
    expect(await billing.restore()).toBe(false);
  });
});

describe('the rating prompt', () => {
  test.each([
    [[], 1],
    [[10], 1],
    [[10, 364], 0],
    [[10, 365], 1],
  ])('after prompts %j days ago is shown %i times', async (dayCounts, expectedCount) => {
    const { billing, services, records } = await launchBilling();
    const shownAt = dayCounts.map(dayCount => services.clock.getTime() - dayCount * DAY_MS);
    await records.writeRecords({ ratingPromptLog: { shownAt } });
    await billing.purchase('yearly');
    expect(services.storeReview.requestCount).toBe(expectedCount);
  });

  test('is shown for two of three upgrades in a year', async () => {
    const { billing, services } = await launchBilling();
    for (let index = 0; index < 3; index++) {
      await billing.purchase('monthly');
      await services.clock.advanceTime(40 * DAY_MS);
    }
    expect(services.storeReview.requestCount).toBe(2);
  });

  test('is not shown after a restore', async () => {
    const { billing, services } = await launchBilling();
    await services.billingService.setPlan('yearly');
    await billing.restore();
    expect(services.storeReview.requestCount).toBe(0);
  });

  test('is not shown if it cannot be logged', async () => {
    const { billing, services } = await launchBilling();
    services.keyValueStore.shouldFailWrites = true;
    await billing.purchase('yearly');
    expect(services.storeReview.requestCount).toBe(0);
  });
});
