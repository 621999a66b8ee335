import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  showProgress(channelName: string, title: string, percent: number): void;
  endWork(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SheafBackgroundWork');
