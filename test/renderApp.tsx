import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../App';
import type { PlatformComponents, WebPageProps } from '../src/context/PlatformComponentsContext';
import { createRuntime } from '../src/runtime/createRuntime';
import { createFakeServices, signIn, type FakeServices } from './fakes/createFakeServices';

// Real timers of lists, toasts and the navigator would fire at arbitrary points in a test.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

/** Tests find it by its label, then read its props and fire its callbacks. */
function FakeWebPage(props: WebPageProps) {
  return <View {...props} />;
}

const components: PlatformComponents = { WebPage: FakeWebPage };

/** Lets the fake clock run, and renders what follows from it. */
export function advanceTime(services: FakeServices, durationMs = 0) {
  return act(() => services.clock.advanceTime(durationMs));
}

interface RenderAppOptions {
  services?: FakeServices;
  /** `null` keeps the device's session, if it has one. */
  accountId?: string | null;
}

/** Renders the whole app over fakes, signed in and loaded. */
export async function renderApp({
  services = createFakeServices(),
  accountId = 'student',
}: RenderAppOptions = {}) {
  const runtime = createRuntime(services);
  await runtime.load();
  if (accountId !== null) {
    await signIn(services, runtime.account, accountId);
  }
  await services.clock.advanceTime(0);
  render(<App runtime={runtime} components={components} />);
  await advanceTime(services);
  return { services, runtime, workspace: runtime.store.getState().workspace! };
}
