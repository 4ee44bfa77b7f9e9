import { describe, expect, test } from '@jest/globals';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const read = path => readFileSync(path, 'utf8');
/** Without comments, or space between tags. */
const readXml = path =>
  read(path)
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><')
    .replace(/\s+/g, ' ');
const captured = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort();
const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);

const { dependencies } = JSON.parse(execSync('node node_modules/react-native/cli.js config'));
const linked = platform =>
  Object.keys(dependencies)
    .filter(name => dependencies[name].platforms[platform])
    .sort();

test('autolinking finds exactly the native libraries that we mean for each phone', () => {
  const both = [
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@react-native-vector-icons/material-design-icons',
    'react-native-blob-util',
    'react-native-fs',
    'react-native-gesture-handler',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-mmkv',
    'react-native-nitro-modules',
    'react-native-pdf',
    'react-native-quick-sqlite',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-svg',
    'react-native-webview',
    'react-native-worklets',
  ];
  const android = [
    '@react-native-google-signin/google-signin',
    '@react-native-ml-kit/text-recognition',
  ];
  const ios = ['react-native-cloud-storage', 'react-native-permissions'];
  expect(linked('android')).toEqual([...both, ...android].sort());
  expect(linked('ios')).toEqual([...both, ...ios].sort());
});

describe('Android', () => {
  const manifest = readXml('android/app/src/main/AndroidManifest.xml');
  const removed = captured(manifest, /android:name="([^"]+)" tools:node="remove"/g);

  test('with its libraries, it asks for the network and nothing else', () => {
    const asked = ['android/app', ...linked('android').map(name => `node_modules/${name}/android`)]
      .flatMap(folder => filesIn(`${folder}/src`, /AndroidManifest\w*\.xml$/))
      .flatMap(path => captured(readXml(path), /<uses-permission[^>]*android:name="([^"]+)"/g));
    expect([...new Set(asked)].filter(name => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('ML Kit, the WebView and the emoji font have their calls to Google switched off', () => {
    const transport = 'com.google.android.datatransport.runtime';
    expect(removed.filter(name => !name.startsWith('android.permission.'))).toEqual([
      'androidx.emoji2.text.EmojiCompatInitializer',
      `${transport}.backends.TransportBackendDiscovery`,
      `${transport}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
      `${transport}.scheduling.jobscheduling.JobInfoSchedulerService`,
    ]);
    expect(manifest).toContain('"android.webkit.WebView.MetricsOptOut" android:value="true"');
    expect(manifest).toContain('"android.webkit.WebView.EnableSafeBrowsing" android:value="false"');
  });

  test('nothing is backed up, and only the user’s work moves to a new phone', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(captured(rules, /<include domain="file" path="([^"]+)"/g)).toEqual([
      'databases/user.db',
      'databases/user.db-journal',
      'databases/user.db-wal',
      'originals',
    ]);
  });

  test('it takes our links', () => {
    expect(manifest).toContain('android:scheme="biblestudynotes"');
  });

  test('our pdfium is the very one that the PDF viewer brings', () => {
    const versions = path => captured(read(path), /io\.legere:pdfiumandroid:([\d.]+)/g);
    const ours = versions('android/app/build.gradle');
    expect(ours).toHaveLength(1);
    expect(versions('node_modules/react-native-pdf/android/build.gradle')).toEqual(ours);
  });
});

describe('iOS', () => {
  const APP = 'ios/BibleStudyNotes';
  const plist = readXml(`${APP}/Info.plist`);
  const project = read(`${APP}.xcodeproj/project.pbxproj`);

  test('it explains the camera and photos in both languages, and asks for nothing else', () => {
    for (const text of [
      plist,
      ...['ko', 'en'].map(tag => read(`${APP}/${tag}.lproj/InfoPlist.strings`)),
    ]) {
      expect(captured(text, /NS(\w+)UsageDescription/g)).toEqual(['Camera', 'PhotoLibrary']);
    }
    expect(read('ios/Podfile')).toContain("setup_permissions(['Camera'])");
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(plist).not.toContain('UIBackgroundModes');
  });

  test('it declares no tracking and no collected data', () => {
    const privacy = readXml(`${APP}/PrivacyInfo.xcprivacy`);
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('its only entitlement is one iCloud Documents container, which the user can see', () => {
    const container = `iCloud.${/PRODUCT_BUNDLE_IDENTIFIER = "(.+)"/.exec(project)[1]}`;
    expect(
      captured(readXml(`${APP}/BibleStudyNotes.entitlements`), /<(?:key|string)>(.*?)</g),
    ).toEqual([
      'CloudDocuments',
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.ubiquity-container-identifiers',
      container,
      container,
    ]);
    expect(
      project.match(/CODE_SIGN_ENTITLEMENTS = .*\/BibleStudyNotes\.entitlements;/g),
    ).toHaveLength(2);
    expect(plist).toContain(
      `<key>${container}</key><dict><key>NSUbiquitousContainerIsDocumentScopePublic</key><true/>`,
    );
  });

  test('it takes our links', () => {
    expect(plist).toContain('<key>CFBundleURLSchemes</key><array><string>biblestudynotes</string>');
  });

  test('the project compiles every source file, for a version whose Vision reads Korean', () => {
    const sources = filesIn(APP, /\.(swift|mm)$/).map(path => basename(path));
    expect(captured(project, /\/\* (\S+) in Sources \*\/,/g)).toEqual(sources.sort());
    expect(new Set(captured(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g))).toEqual(
      new Set(['16.0']),
    );
  });

  test('each of our modules has the class that codegen is told to look for', () => {
    const { modulesProvider } = JSON.parse(read('package.json')).codegenConfig.ios;
    const shims = filesIn(APP, /\.mm$/).map(read).join('');
    const found = [...shims.matchAll(/@interface (\w+) : NSObject <Native(\w+)Spec>/g)];
    expect(Object.fromEntries(found.map(([, shim, name]) => [name, shim]))).toEqual(
      modulesProvider,
    );
  });
});
