import { expect, test } from '@jest/globals';
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';

const sources = (folder, extension) =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith(extension))
    .map(name => `${folder}/${name}`);
const withoutLastBrace = path => readFileSync(path, 'utf8').replace(/}\s*$/, '');

test('the Swift parses, and would not with a brace missing', async () => {
  await Parser.init();
  const grammar = readFileSync('node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm');
  const parser = new Parser().setLanguage(await Language.load(grammar));
  const isBroken = source => parser.parse(source).rootNode.hasError;
  const swift = sources('ios/BibleStudyNotes', '.swift');
  expect(swift.filter(path => isBroken(readFileSync(path, 'utf8')))).toEqual([]);
  expect(isBroken(withoutLastBrace(swift[0]))).toBe(true);
});

const JAVA = 'out/ktlint/bin/java';
const KTLINT = 'out/ktlint/libexec/ktlint/ktlint-cli-all.jar';

function complaints(paths) {
  expect(existsSync(KTLINT) || 'ktlint is missing: install micromamba').toBe(true);
  const command = ['-XX:TieredStopAtLevel=1', '-jar', KTLINT, '--log-level=error', ...paths];
  const { status, stdout, stderr } = spawnSync(JAVA, command, { encoding: 'utf8' });
  return status === 0 ? '' : `Exit ${status}: ${stdout}${stderr}`;
}

const skipsKotlin = !existsSync(KTLINT) && !process.env.CI;
if (skipsKotlin) console.warn('The Kotlin syntax is not checked: ktlint needs micromamba.');

(skipsKotlin ? test.skip : test)('the Kotlin parses, and would not with a brace missing', () => {
  const kotlin = sources('android/app/src', '.kt');
  expect(complaints(kotlin)).toBe('');
  writeFileSync('out/Broken.kt', withoutLastBrace(kotlin[0]));
  expect(complaints(['out/Broken.kt'])).toContain('Not a valid Kotlin file');
});
