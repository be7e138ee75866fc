import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The model built into iOS. No request remembers an earlier one. */
export interface Spec extends TurboModule {
  supportsLanguage(language: string): Promise<boolean>;
  respond(instructions: string, prompt: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('ChalklineAssistant');
