import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { writePendingShare } from '../../../test/fakes/writePendingShare';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { STORE_TIMEOUT_MS } from '../../billing/createBilling';
import { createJobUrl } from '../../runtime/deepLinkTargets';

async function pressButton(services, name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(services);
}

async function openPaywall(services = createFakeServices()) {
  await renderApp({ services });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(services, /Free plan/);
  return services;
}

test('the yearly offer states its saving from the prices of the store', async () => {
  await openPaywall();
  expect(screen.getByText('$3.33 a month, save 33%')).toBeVisible();
});

test('a purchase of the selected plan returns to the previous screen', async () => {
  const services = await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton(services, 'Start free trial');
  expect(screen.getByRole('button', { name: /Monthly · Trial ends Jan 18/ })).toBeVisible();
});

test('a double tap buys once', async () => {
  const services = await openPaywall();
  const button = screen.getByRole('button', { name: 'Start free trial' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(services);
  expect(services.billingService.purchaseCount).toBe(1);
});

test('a file shared before the launch is still attached after the purchase', async () => {
  const services = createFakeServices();
  await writePendingShare(services, {
    files: [{ name: 'Paper.pdf', mimeType: 'application/pdf', bytes: Buffer.from('%PDF-1.7') }],
  });
  await renderApp({ services });
  await pressButton(services, 'Start free trial');
  expect(screen.getByText(/Paper\.pdf/)).toBeVisible();
});

test('a notification that opens a job closes the Paywall', async () => {
  const { services, workspace } = await renderApp();
  const [notebookRemoteId] = workspace.library.store.getState().notebooks.keys();
  await act(() =>
    workspace.queue.enqueueJobs([{ id: 'job', kind: 'text', text: 'Note', notebookRemoteId }]),
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(services, /Free plan/);
  act(() => services.deepLinks.emitEvent(createJobUrl('job')));
  await pressButton(services, 'Delete local copy');
  expect(screen.getByText('Delete local copy?')).toBeOnTheScreen();
});

test('unavailable offers show no error on the Pro plan', async () => {
  const services = createFakeServices();
  await services.billingService.setPlan('yearly');
  await renderApp({ services });
  services.billingService.setOutcome('unavailable');
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(services, /Sheaf Pro/);
  expect(screen.queryByText('The store isn’t available')).toBeNull();
});

test('a used trial is not offered again', async () => {
  const services = createFakeServices();
  await services.billingService.purchase('monthly');
  await services.billingService.setPlan(null);
  await openPaywall(services);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  expect(screen.queryByText(/free trial/)).toBeNull();
});

test.each([
  ['failed', 'The purchase didn’t go through'],
  ['unavailable', 'The store isn’t available'],
  ['slow', 'The store isn’t available'],
])('the store outcome %s shows "%s"', async (outcome, expectedText) => {
  const services = await openPaywall();
  services.billingService.setOutcome(outcome);
  await pressButton(services, 'Start free trial');
  await advanceTime(services, STORE_TIMEOUT_MS);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a cancelled purchase shows nothing', async () => {
  const services = await openPaywall();
  services.billingService.setOutcome('cancelled');
  await pressButton(services, 'Start free trial');
  expect(screen.queryByText('Your plan hasn’t changed.')).toBeNull();
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
});

test('Retry loads the offers once the store is back', async () => {
  const services = createFakeServices();
  services.billingService.setOutcome('unavailable');
  await openPaywall(services);
  services.billingService.setOutcome('success');
  await pressButton(services, 'Retry');
  expect(screen.getByText('$39.99')).toBeVisible();
});

test('Restore says when there is no purchase', async () => {
  const services = await openPaywall();
  await pressButton(services, 'Restore');
  expect(screen.getByText('No purchase to restore')).toBeVisible();
});

test.each([
  ['failed', 'Couldn’t restore your purchase'],
  ['unavailable', 'The store isn’t available'],
  ['slow', 'The store isn’t available'],
])('Restore with the store outcome %s shows "%s"', async (outcome, expectedText) => {
  const services = await openPaywall();
  services.billingService.setOutcome(outcome);
  await pressButton(services, 'Restore');
  await advanceTime(services, STORE_TIMEOUT_MS);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a build without a Terms URL has no Terms link', async () => {
  await openPaywall();
  expect(screen.queryByRole('link', { name: 'Terms' })).toBeNull();
});
