import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the absolute path of the directory where native code writes incoming shares. */
  getInboxDirectory(): Promise<string>;
  /** Emitted after this process writes a share's manifest. The iOS Share Extension cannot emit it. */
  readonly onShareSaved: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SheafShareInbox');
