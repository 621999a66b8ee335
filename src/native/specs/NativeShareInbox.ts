import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the absolute path of the directory where native code writes incoming shares. */
  getInboxDirectory(): Promise<string>;
  /** Emitted after the app or the iOS Share Extension writes a share's manifest. */
  readonly onShareSaved: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SheafShareInbox');
