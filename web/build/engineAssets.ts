import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Plugin } from 'vite';

const FILES = [
  'pdfjs-dist/build/pdf.worker.min.mjs',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/kor/4.0.0_best_int/kor.traineddata.gz',
  '@tesseract.js-data/chi_tra/4.0.0_best_int/chi_tra.traineddata.gz',
];
const PDF_FOLDERS = ['cmaps', 'standard_fonts', 'wasm'];

/** Serves what pdf.js and Tesseract load by name, from a folder that changes with its contents. */
export function engineAssets(): Plugin {
  const paths = [
    ...FILES.map(file => [basename(file), file] as const),
    ...PDF_FOLDERS.flatMap(folder =>
      readdirSync(`node_modules/pdfjs-dist/${folder}`).map(
        file => [`${folder}/${file}`, `pdfjs-dist/${folder}/${file}`] as const,
      ),
    ),
  ];
  const assets = new Map(paths.map(([name, path]) => [name, readFileSync(`node_modules/${path}`)]));
  const hash = createHash('sha256');
  for (const bytes of assets.values()) hash.update(bytes);
  const folder = `engines-${hash.digest('hex').slice(0, 8)}`;
  return {
    name: 'engine-assets',
    config: () => ({ define: { __ENGINES__: JSON.stringify(folder) } }),
    configureServer(server) {
      server.middlewares.use(`/${folder}/`, ({ url = '' }, reply) => {
        if (/\.m?js$/.test(url)) reply.setHeader('Content-Type', 'text/javascript');
        reply.end(assets.get(url.slice(1)));
      });
    },
    generateBundle() {
      for (const [name, source] of assets) {
        this.emitFile({ type: 'asset', fileName: `${folder}/${name}`, source });
      }
    },
  };
}
