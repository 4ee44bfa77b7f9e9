import { transformSync } from '@babel/core';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { build } from 'esbuild';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { bookByCode } from '../src/domain/bible/books';
import { TOPICS } from './hermesAnswers';
import * as hwp from './hwpDocuments';

const FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const HERMES = `node_modules/hermes-engine-cli/${FOLDER}/hermes`;
const SCRIPT = 'out/hermes/answers.js';

const fixture = name => readFileSync(`test/fixtures/${name}`, 'utf8');
const jsonLines = name =>
  fixture(name)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
const batch = fixture(`cloud-1/${readdirSync('test/fixtures/cloud-1')[0]}`);
const sermon = ['은혜의 뜻 (롬 8:28) 𠀀 🙂', ...hwp.madeUpLines(200)];
const section = Buffer.concat(sermon.map(line => hwp.paragraph(line)));
const { compressed, distribution, password } = hwp.HWP5_FLAGS;

const QUESTIONS = {
  references: [
    ...jsonLines('references.jsonl').map(({ text }) => text),
    ...['요 3:16', '시편 23편', '1 Cor 13:4-7', '창 51', '요한복음 3장'.normalize('NFD')],
  ],
  outlines: jsonLines('outlines.jsonl').map(({ text, scope }) => {
    const [code, chapter] = scope.split('.');
    return { text, scope: { book: bookByCode(code).number, chapter: Number(chapter) || null } };
  }),
  comparison: [
    ['농부가 새벽에 밭으로 나가서 씨앗을 심었더라', '저녁에 이웃들이 모여 노래를 부르니라'],
    ['바람이 몹시 불더라', '농부는 새벽에 밭에 나가 씨앗을 심으니', '이웃들이 모여 노래를 하더라'],
  ],
  search: {
    queries: ['목자', '사랑하는 이웃', 'GRACE', '恩惠', '목자'.normalize('NFD')],
    thesaurus: [{ term: '목자', related: '양치기', weight: 0.8 }],
    text: '그 목자는 사랑하는 이웃에게 Grace, 곧 恩惠를 말했다 🙂',
  },
  richText: [
    '<h2 onclick="x()">제목</h2><script>x()</script><p>가 &amp; 나<br><img src=x></p>',
    '<ol start="3"><li><p><a href="javascript:x()">셋</a>&nbsp;<em>🙂</em></p></li></ol><p',
  ],
  names: ['👨‍👩‍👧 가족/모임#1.pdf', `${'설교'.repeat(40).normalize('NFD')}.hwp`],
  conflicts: batch,
  batches: batch,
  hwp: [
    ...[0, compressed, compressed | distribution, password].map(flags =>
      hwp.hwp5([section], flags),
    ),
    hwp.hwpx([[...sermon, '&lt;&#xAC00;&gt;'].map(hwp.hwpxParagraph).join('')]),
    hwp.hwpml(sermon.map(hwp.hwpmlParagraph).join('')),
    hwp.hwp5([section]).subarray(0, 2000),
  ].map(bytes => [...bytes]),
};

/** What the phones have and this older VM lacks, and nothing more. */
const PRELUDE = `
  globalThis.crypto = { getRandomValues: bytes => bytes.fill(7) };
  globalThis.TextEncoder = class {
    encode = text => Uint8Array.from(unescape(encodeURIComponent(text)), byte => byte.charCodeAt(0));
  };
  Array.prototype.at = function (index) { return this[index < 0 ? this.length + index : index]; };
`;

const PROGRAM = `
  import { TOPICS } from './test/hermesAnswers';
  for (const [topic, question] of Object.entries(questions)) {
    new Promise(resolve => resolve(TOPICS[topic](question)))
      .catch(error => String(error.stack))
      .then(answer => print(encodeURIComponent(JSON.stringify([topic, answer]))));
  }
`;

const withoutZodLocales = {
  name: 'without zod locales',
  setup: ({ onLoad }) =>
    onLoad({ filter: /zod.v4.locales.index/ }, () => ({ contents: 'export {}' })),
};

async function askHermes() {
  const { outputFiles } = await build({
    stdin: { contents: PROGRAM, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    // Babel would spend seconds on zod's translations.
    plugins: [withoutZodLocales],
    // Each library's build is chosen as Metro does.
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  const { code } = transformSync(PRELUDE + outputFiles[0].text, {
    filename: SCRIPT,
    configFile: false,
    compact: true,
    presets: [
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  });
  mkdirSync('out/hermes', { recursive: true });
  writeFileSync(SCRIPT, `var questions = ${JSON.stringify(QUESTIONS)};\n${code}`);
  const lines = execFileSync(HERMES, ['-w', SCRIPT], { encoding: 'utf8', maxBuffer: 2 ** 26 });
  return new Map(
    lines
      .trim()
      .split(/\s+/)
      .map(line => JSON.parse(decodeURIComponent(line))),
  );
}

const runs = spawnSync(HERMES, ['--version']).status === 0;
if (!runs)
  console.warn(`Hermes is not tried: its VM does not run on ${process.platform} ${process.arch}.`);

(runs ? describe : describe.skip)('Hermes answers as Node does', () => {
  let answers;
  beforeAll(async () => void (answers = await askHermes()));

  test.each(Object.keys(TOPICS))('%s', async topic => {
    const expected = JSON.parse(JSON.stringify(await TOPICS[topic](QUESTIONS[topic])));
    expect(expected[0]).toBeTruthy();
    expect(answers.get(topic)).toEqual(expected);
  });
});
