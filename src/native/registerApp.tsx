import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as componentName } from '../../app.json';
import type { Services } from '../platform/services';
import { createRuntime } from '../runtime/createRuntime';
import { nativeComponents } from './nativeComponents';

/** The runtime is created outside React, so the queue outlives a recreated Android activity. */
export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  const Root = () => <App runtime={runtime} components={nativeComponents} />;
  AppRegistry.registerComponent(componentName, () => Root);
}
