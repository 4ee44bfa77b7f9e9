/** A file that the user chose, not yet copied. */
export interface PickedFile {
  name: string;
  size: number;
  /** Its first bytes, or all of them if it is shorter. */
  head(length: number): Promise<Uint8Array>;
  /** The whole file as UTF-8. */
  text(): Promise<string>;
  /** Copies it into the app's storage, under a plain file name. */
  keepAs(localPath: string): Promise<void>;
  /** Frees whatever temporary copy the picker made. */
  release(): Promise<void>;
}

export type PickSource = 'file' | 'photo' | 'camera';

/** The user or the system refused access to the photos or the camera, or there is no camera. */
export class PickRefusedError extends Error {
  constructor(readonly reason: 'permission' | 'no-camera') {
    super(reason);
  }
}

/** The imported originals. */
export interface KeptFiles {
  list(): Promise<string[]>;
  read(localPath: string): Promise<Uint8Array>;
  /** Does nothing for a file that is gone already. */
  remove(localPath: string): Promise<void>;
}

export interface OpenPdf {
  pageCount: number;
  /** Pages count from 0. Empty where a page has no text layer. */
  textLayer(page: number): Promise<string>;
  /** Draws the page and reads it by OCR. */
  recognize(page: number): Promise<string>;
  close(): Promise<void>;
}

/** Both reject with an `ExtractionError` for a locked or unreadable file. */
export interface DocumentEngines {
  openPdf(localPath: string): Promise<OpenPdf>;
  /** Korean and Hanja OCR, a line of the picture to a line of text. */
  recognizeImage(localPath: string): Promise<string>;
}
