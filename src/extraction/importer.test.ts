import { expect, test } from '@jest/globals';
import { hwpml, hwpmlParagraph } from '../../test/hwpDocuments';
import { emptyLibrary } from '../../test/library';
import { chapterPassage, parsePassageId, toPassageId } from '../domain/bible/passage';
import { findReferences } from '../domain/references/findReferences';
import {
  addLink,
  deleteMaterial,
  listMaterials,
  listMentions,
  readLinks,
  readMaterialText,
  removeLinks,
} from '../storage/queries/materials';
import { makeBackup } from '../sync/backup';
import { createImporter } from './importer';

/** The engines are stand-ins here; the browser tests run the real ones. */
async function device(engines = {}, now?) {
  const [library, kept] = [await emptyLibrary(now), new Map()];
  const files = {
    list: async () => [...kept.keys()],
    read: async path => kept.get(path),
    remove: async path => void kept.delete(path),
  };
  const start = (withEngines = engines) => createImporter(library, { files, engines: withEngines });
  const importer = start();
  const picked = bytes => ({
    name: '설교.hwp',
    size: bytes.length,
    head: async length => bytes.subarray(0, length),
    keepAs: async path => void kept.set(path, bytes),
    release: async () => undefined,
  });
  async function add(bytes, wait = true) {
    await importer.add(picked(bytes));
    if (wait) await importer.idle();
    return (await library.select('material'))[0];
  }
  const links = async id => (await readLinks(library, id)).map(link => toPassageId(link.passage));
  return { library, kept, importer, start, add, links };
}
const document = lines => hwpml(lines.map(hwpmlParagraph).join(''));
const PNG = Buffer.from('\x89PNG\r\n', 'latin1');

test('a long text is stored whole, with every mention where one scan of it finds them', async () => {
  const { library, add } = await device();
  const lines = Array.from(
    { length: 2500 },
    (_, n) => `🙂 ${n}번째 줄은 시 ${(n % 150) + 1}:1, 2을 말한다.`,
  );
  const { id, extractStatus, title } = await add(document(lines));
  const text = await readMaterialText(library, id);
  expect([extractStatus, title, text === lines.join('\n')]).toEqual(['done', '설교', true]);
  const stored = await library.select('materialLink', 'ORDER BY offset');
  expect(stored.map(link => link.offset)).toEqual(findReferences(text).map(found => found.offset));
  const mentions = await listMentions(library, parsePassageId('PSA.23.1'), 99);
  expect(mentions.map(mention => mention.sentence)).toEqual(
    lines.filter(line => line.includes(' 23:')),
  );
});

test('Retry keeps the links that the user added and removed', async () => {
  const { library, importer, add, links } = await device();
  const { id } = await add(document(['롬 8:28-30과 요 3:16, 그리고 다시 요 3:16']));
  expect(await listMaterials(library, 9)).toMatchObject([{ links: 2 }]);
  await removeLinks(library, (await readLinks(library, id))[0].links);
  await addLink(library, id, chapterPassage(19_023_001));
  await importer.retry(id);
  await importer.idle();
  expect(await links(id)).toEqual(['PSA.23', 'ROM.8.28-ROM.8.30']);
});

test('only the pages of a PDF without a text layer go to OCR', async () => {
  const layers = [
    `${'첫 쪽에는 넉넉히 긴 글자 층이 들어 있어서 다시 읽을 까닭이 없다'.normalize('NFD')}\0`,
    '',
    '- 3 -',
  ];
  const pdf = {
    pageCount: layers.length,
    textLayer: async page => layers[page],
    recognize: async page => `그림으로 읽은 ${page + 1}쪽`,
    close: async () => undefined,
  };
  const { library, add } = await device({ openPdf: async () => pdf });
  const { id } = await add(Buffer.from('\n%PDF-1.7'));
  expect((await readMaterialText(library, id)).split('\n\n')).toEqual([
    '첫 쪽에는 넉넉히 긴 글자 층이 들어 있어서 다시 읽을 까닭이 없다',
    '그림으로 읽은 2쪽',
    '그림으로 읽은 3쪽',
  ]);
});

test('a file that ends the app each time fails at last, and can be retried', async () => {
  let began;
  const hanging = { recognizeImage: () => new Promise(() => began()) };
  const until = act => new Promise(resolve => ((began = resolve), act()));
  const { library, start, add, links } = await device(hanging);
  await until(() => add(PNG, false));
  await until(start);
  await until(start);
  const importer = start({ recognizeImage: async () => '창 1:1' });
  await importer.idle();
  const [{ id, extractError }] = await library.select('material');
  expect(extractError).toBe('interrupted');
  await importer.retry(id);
  await importer.idle();
  expect(await links(id)).toEqual(['GEN.1.1']);
});

test('deleting frees the file at once, and the text and links with the purge', async () => {
  let now = 0;
  const { library, importer, kept, start, add } = await device({}, () => now);
  const { id } = await add(document(['요 3:16']));
  await deleteMaterial(library, id);
  await importer.idle();
  expect(kept.size).toBe(0);
  expect((await makeBackup(library)).join('')).not.toContain('요 3:16');
  expect(await listMentions(library, parsePassageId('JHN.3'), 9)).toEqual([]);
  now += 31 * 86_400_000;
  kept.set('cut-short.pdf', PNG);
  await start().idle();
  expect([
    kept.size,
    await library.select('materialLink'),
    await readMaterialText(library, id),
  ]).toEqual([0, [], '']);
});
