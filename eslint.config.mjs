import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const rooms = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'Imports run one way: ui → state → sync, extraction → storage → domain.',
});
const react = {
  regex: '^(@?react|@react-navigation|swr)',
  message: 'This layer runs without React and React Native.',
};
const device = {
  name: 'react-native',
  importNames: ['Platform'],
  message: 'Only src/platform knows which device it is on.',
};
const layer = (folder, patterns) => ({
  files: [`src/${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns, paths: [device] }] },
});

const onHermes = 'Hermes, the phone’s JavaScript engine, lacks this.';
const hermes = {
  files: ['src/**'],
  ignores: ['**/*.web.*', '**/*.test.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['TextDecoder', 'structuredClone', 'WebAssembly', 'DecompressionStream', 'Buffer']
        .concat('crypto', 'Iterator', 'document', 'window')
        .map(name => ({ name, message: onHermes })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: onHermes },
      { object: 'Object', property: 'groupBy', message: onHermes },
      { object: 'Map', property: 'groupBy', message: onHermes },
      { object: 'Intl', property: 'Segmenter', message: onHermes },
    ],
    'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: onHermes }],
  },
};

export default [
  { ignores: ['android', 'ios', 'dist', 'out', 'data/build'] },
  js.configs.recommended,
  ...typescript.configs.strict,
  { languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**', 'web/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,web,data,tools}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  layer('domain', [
    rooms('storage', 'sync', 'extraction', 'state', 'ui', 'app', 'platform'),
    react,
  ]),
  layer('storage', [rooms('sync', 'extraction', 'state', 'ui', 'app', 'platform'), react]),
  layer('sync', [rooms('extraction', 'state', 'ui', 'app', 'platform'), react]),
  layer('extraction', [rooms('sync', 'state', 'ui', 'app', 'platform'), react]),
  layer('state', [rooms('ui', 'app')]),
  layer('ui', [rooms('storage', 'sync', 'extraction', 'app')]),
  hermes,
];
