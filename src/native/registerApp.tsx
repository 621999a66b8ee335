import { Appearance, AppRegistry } from 'react-native';
import App from '../../App';
import { name as componentName } from '../../app.json';
import type { Services } from '../platform/services';
import { createRuntime } from '../runtime/createRuntime';
import { syncColorScheme } from './syncColorScheme';
import { WebPage } from './WebPage';

/** The runtime is created outside React, so the queue outlives a recreated Android activity. */
export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  syncColorScheme(runtime.settings.store, Appearance.setColorScheme);
  const components = { WebPage };
  const Root = () => <App runtime={runtime} components={components} />;
  AppRegistry.registerComponent(componentName, () => Root);
}
