import { readFileSync } from 'node:fs';
import type { Plugin } from 'vite';
import { BIBLE_DATABASE_PATH, BIBLE_MANIFEST_PATH } from '../../tools/paths';

/** Serves the built Bible database, and tells the app its address and version. */
export function bibleAsset(): Plugin {
  const manifest = readFileSync(BIBLE_MANIFEST_PATH, 'utf8');
  const { version } = JSON.parse(manifest) as { version: string };
  const url = `bible-${version}.db`;
  return {
    name: 'bible-asset',
    config: () => ({ define: { __BIBLE__: JSON.stringify({ url, version }) } }),
    configureServer(server) {
      server.middlewares.use(`/${url}`, (_, reply) => reply.end(readFileSync(BIBLE_DATABASE_PATH)));
    },
    generateBundle() {
      this.emitFile({ type: 'asset', fileName: url, source: readFileSync(BIBLE_DATABASE_PATH) });
    },
  };
}
