import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type { Plugin } from 'vite';

/** Emits the service worker with the list of files to keep. The Bible is kept in OPFS instead. */
export const offline = (): Plugin => ({
  name: 'offline',
  enforce: 'post',
  generateBundle(_, bundle) {
    const built = Object.keys(bundle).filter(file => !/\.(db|html)$/.test(file));
    const files = ['./', ...built, ...readdirSync('web/public')];
    const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);
    const worker = readFileSync('web/serviceWorker.js', 'utf8');
    const source = `self.BUILD = ${JSON.stringify({ version, files })};\n${worker}`;
    this.emitFile({ type: 'asset', fileName: 'serviceWorker.js', source });
  },
});
