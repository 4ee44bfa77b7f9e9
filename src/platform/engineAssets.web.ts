declare const __ENGINES__: string;

/** The engines' data, served with the app (web/build/engineAssets.ts) and never from a CDN. */
export const engineAsset = (path: string): string =>
  new URL(`${__ENGINES__}/${path}`, document.baseURI).href;
