import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  waitForDelay(delayMs: number): Promise<void>;
}

/** `null` on iOS. Codegen skips that platform because of the name's suffix. */
export default TurboModuleRegistry.get<Spec>('SheafTimerAndroid');
