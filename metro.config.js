const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildEditorPage } = require('./web/build/editorPage.cjs');

// Made here, so that every way of bundling the phone app has it.
const editorPage = join(__dirname, 'out/editorPage.json');
mkdirSync(dirname(editorPage), { recursive: true });
writeFileSync(editorPage, JSON.stringify(buildEditorPage()));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      name === 'editor-page'
        ? { type: 'sourceFile', filePath: editorPage }
        : context.resolveRequest(context, name, platform),
  },
});
