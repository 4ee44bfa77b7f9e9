import { afterAll, beforeEach, expect, jest, test } from '@jest/globals';
import { saveDocuments, pick } from '@react-native-documents/picker';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import files from 'react-native-fs';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { ExtractionError } from '../extraction/problems';
import { documentEngines } from './documents';
import { keptFiles, saveOriginal, saveText } from './files';
import { pickFiles } from './pickers';
import native from './specs/NativeDocuments';
import vision from './specs/NativeVisionIOS';

// Stand-ins over Node's file system. They show our side's handling, not that the native calls work.
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-fs', () => {
  const disk = jest.requireActual('node:fs/promises');
  const root = `${process.cwd()}/out/phone-files-${process.pid}`;
  return {
    root,
    DocumentDirectoryPath: `${root}/documents`,
    CachesDirectoryPath: `${root}/caches`,
    copyFile: disk.copyFile,
    moveFile: disk.rename,
    stat: disk.stat,
    exists: async path => jest.requireActual('node:fs').existsSync(path),
    mkdir: path => disk.mkdir(path, { recursive: true }),
    readDir: path => disk.readdir(path, { withFileTypes: true }),
    unlink: path => disk.rm(path, { recursive: true }),
  };
});
jest.mock('react-native-blob-util', () => {
  const disk = jest.requireActual('node:fs/promises');
  return { fs: { ...disk, cp: disk.copyFile } };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: { IOS: {} },
  RESULTS: { GRANTED: 'granted' },
}));
jest.mock('./specs/NativeVisionIOS', () => ({ recognize: jest.fn() }));
jest.mock('./specs/NativeDocuments', () => ({}));

const cancelled = { code: 'OPERATION_CANCELED' };
const scratchFiles = () => readdirSync(files.CachesDirectoryPath);

async function choose(name, content, facts = {}) {
  const path = `${files.root}/${name}`;
  writeFileSync(path, content);
  pick.mockResolvedValue([{ uri: pathToFileURL(path).href, name, size: content.length, ...facts }]);
  const [file] = await pickFiles('file');
  return { file, path };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  native.readBytes = async (uri, from, length) =>
    readFileSync(fileURLToPath(uri))
      .subarray(from, from + length)
      .toString('base64');
  rmSync(files.root, { recursive: true, force: true });
  mkdirSync(files.CachesDirectoryPath, { recursive: true });
});
afterAll(() => rmSync(files.root, { recursive: true }));

test('a picked file is kept, read back in pieces byte for byte, and removed', async () => {
  const content = randomBytes(700_001);
  const { file, path } = await choose('설교 #1 100%.hwp', content);
  expect([...(await file.head(4))]).toEqual([...content.subarray(0, 4)]);
  await file.keepAs('a.hwp');
  await file.release();
  expect(existsSync(path)).toBe(false);
  expect(await keptFiles.list()).toEqual(['a.hwp']);
  expect(content.equals(await keptFiles.read('a.hwp'))).toBe(true);
  await keptFiles.remove('a.hwp');
  await keptFiles.remove('a.hwp');
  expect([...(await keptFiles.list()), ...scratchFiles()]).toEqual([]);
});

test('on Android the user’s own file stays, and is measured if its size is not stated', async () => {
  Platform.OS = 'android';
  const { file, path } = await choose('notes.json', '\ufeff말씀', { size: null });
  expect([file.size, (await file.head(64)).length, await file.text()]).toEqual([9, 9, '말씀']);
  await file.release();
  expect(existsSync(path)).toBe(true);
});

test('backing out picks nothing, and a refused camera says why', async () => {
  pick.mockRejectedValue(cancelled);
  expect(await pickFiles('file')).toEqual([]);
  request.mockResolvedValue('blocked');
  await expect(pickFiles('camera')).rejects.toMatchObject({ reason: 'permission' });
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickFiles('camera')).rejects.toMatchObject({ reason: 'no-camera' });
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await pickFiles('camera')).toEqual([]);
});

test('text is saved whole under the user’s name for it', async () => {
  const pieces = Array.from({ length: 250 }, (_, index) => `${index}절 `);
  let offered;
  saveDocuments.mockImplementation(async ({ sourceUris: [uri] }) => {
    offered = [fileURLToPath(uri).split('/').pop(), readFileSync(fileURLToPath(uri), 'utf8')];
    return [{ error: null }];
  });
  expect(await saveText('롬 8/28 #1.json', pieces)).toBe(true);
  expect(offered).toEqual(['롬 8_28 #1.json', pieces.join('')]);
  expect(scratchFiles()).toEqual([]);
});

test('a cancelled or failed save is told apart, and the original stays', async () => {
  await (await choose('a.pdf', '%PDF')).file.keepAs('a.pdf');
  saveDocuments.mockRejectedValue(cancelled);
  expect(await saveOriginal('a.pdf', '설교.pdf')).toBe(false);
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);
  await expect(saveOriginal('a.pdf', '설교.pdf')).rejects.toThrow('No space left');
  expect([...(await keptFiles.list()), ...scratchFiles()]).toEqual(['a.pdf']);
});

test('a locked PDF is the file’s problem, and a full disk is not', async () => {
  native.countPages = () => Promise.reject({ code: 'password', message: 'Locked' });
  await expect(documentEngines.openPdf('a.pdf')).rejects.toMatchObject({ problem: 'password' });
  native.drawImage = () => Promise.reject({ code: 'failed', message: 'Full' });
  await expect(documentEngines.recognizeImage('a.png')).rejects.not.toBeInstanceOf(ExtractionError);
});

test('a scanned page is read in both scripts, and its drawing is removed', async () => {
  native.countPages = async () => 1;
  native.drawPage = async (_path, _page, _side, target) => writeFileSync(target, 'JPEG');
  const word = (text, left) => [[{ text, left, top: 0, width: 0.2, height: 0.1 }]];
  vision.recognize.mockImplementation(async (_path, language) =>
    language === 'ko-KR' ? word('은혜', 0) : word('恩惠', 0.3),
  );
  expect(await (await documentEngines.openPdf('a.pdf')).recognize(0)).toBe('은혜 恩惠');
  expect(scratchFiles()).toEqual([]);
});
