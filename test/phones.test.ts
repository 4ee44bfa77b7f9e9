import { expect, test } from '@jest/globals';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const read = path => readFileSync(path, 'utf8');

test('neither phone app asks for a permission, and both take our links', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = manifest.match(/<uses-permission[^>]*>/g);
  expect(permissions.filter(line => !line.includes('tools:node="remove"'))).toEqual([]);
  expect(manifest).toContain('android:scheme="biblestudynotes"');
  const plist = read('ios/BibleStudyNotes/Info.plist');
  expect(plist).not.toMatch(/UsageDescription/);
  expect(plist).toContain('<string>biblestudynotes</string>');
});

test('autolinking finds exactly the native libraries that we mean, for both phones', () => {
  const { dependencies } = JSON.parse(execSync('node node_modules/react-native/cli.js config'));
  const linked = platform =>
    Object.keys(dependencies)
      .filter(name => dependencies[name].platforms[platform])
      .sort();
  expect(linked('android')).toEqual([
    '@react-native-clipboard/clipboard',
    '@react-native-vector-icons/material-design-icons',
    'react-native-fs',
    'react-native-gesture-handler',
    'react-native-get-random-values',
    'react-native-mmkv',
    'react-native-nitro-modules',
    'react-native-quick-sqlite',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-worklets',
  ]);
  expect(linked('ios')).toEqual(linked('android'));
});
