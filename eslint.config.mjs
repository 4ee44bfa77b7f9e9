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
const lacking = (object, properties) =>
  properties.split(' ').map(property => ({ object, property, message: onHermes }));
const ITERATOR_HELPER =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  '[object.callee.object.name!="Object"]' +
  '[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]';
const hermes = {
  files: ['src/**'],
  ignores: ['**/*.web.*', '**/*.test.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['TextDecoder', 'structuredClone', 'WebAssembly', 'DecompressionStream', 'Buffer']
        .concat('crypto', 'Iterator', 'document', 'window', 'localStorage', 'indexedDB')
        .concat('CompressionStream', 'ReadableStream', 'Worker', 'SharedArrayBuffer', 'Atomics')
        .map(name => ({ name, message: onHermes })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: onHermes },
      ...lacking('Object', 'groupBy'),
      ...lacking('Map', 'groupBy'),
      ...lacking('AbortSignal', 'timeout any'),
      ...lacking('Intl', 'Segmenter PluralRules RelativeTimeFormat ListFormat DisplayNames Locale'),
    ],
    'no-restricted-syntax': [
      'error',
      ...['Literal[regex.flags=/v/]', ITERATOR_HELPER].map(selector => ({
        selector,
        message: onHermes,
      })),
    ],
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
