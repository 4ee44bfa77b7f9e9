import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Rejects with the code `password` or `damaged` where the file is at fault. Pages count from 0. */
export interface Spec extends TurboModule {
  /** Base64 of up to `length` bytes. react-native-fs's `read` fails on iOS's new architecture. */
  readBytes(uri: string, position: number, length: number): Promise<string>;
  countPages(path: string): Promise<number>;
  readPageText(path: string, page: number): Promise<string>;
  /** Writes the page on white as a JPEG, `longSide` pixels along its longer side. */
  drawPage(path: string, page: number, longSide: number, target: string): Promise<void>;
  /** Writes the picture upright and on white as a JPEG of at most `maxPixels`. */
  drawImage(path: string, maxPixels: number, target: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Documents');
