import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Fractions of the picture, from its top left corner. */
type Word = { text: string; left: number; top: number; width: number; height: number };

export interface Spec extends TurboModule {
  /** The words of each line. `language` is one of Vision's tags, such as `ko-KR`. */
  recognize(path: string, language: string): Promise<Word[][]>;
}

// Codegen leaves a module out of Android when its name ends in IOS.
export default TurboModuleRegistry.getEnforcing<Spec>('VisionIOS');
