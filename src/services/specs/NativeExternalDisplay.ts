import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/**
 * Codegen spec of the Swift and Kotlin modules that show the `RallybeatProjector` component of
 * index.js on an external display.
 */
export interface Spec extends TurboModule {
  setProjectionEnabled(isEnabled: boolean): void;
  /** Emits a `DisplayStatus` after each `setProjectionEnabled` call and each later change. */
  readonly onStatusChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExternalDisplay');
