import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  hideFromSwitcher(hidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ChalklinePrivacy');
