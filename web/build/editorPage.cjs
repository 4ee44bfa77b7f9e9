const { buildSync } = require('esbuild');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const folder = join(__dirname, '../../src/platform/editor');
const NO_NETWORK = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

/** The rich-text editor as one page, for the phones' WebView. */
exports.buildEditorPage = () => {
  const [script] = buildSync({
    entryPoints: [join(folder, 'phonePage.web.ts')],
    target: ['safari16', 'chrome90'],
    bundle: true,
    minify: true,
    write: false,
  }).outputFiles;
  return `<!doctype html><html lang="ko"><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body { margin: 0 } ${readFileSync(join(folder, 'editor.css'), 'utf8')}</style>
<body class="rich-text"><script>const editorOptions = EDITOR_OPTIONS;</script>
<script>${script.text}</script>`;
};
