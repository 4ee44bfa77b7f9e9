import { expect, test } from '@jest/globals';
import { emptyLibrary, reflection } from '../../test/library';
import { openNodeDatabase } from '../../tools/nodeDatabase';
import { wordingOf } from '../domain/conflicts';
import { openLibrary } from '../storage/openLibrary';
import { countTags, findOrCreateTags, readTags, renameTag } from '../storage/queries/labels';
import { adoptAccount } from '../storage/queries/ledger';
import { deleteMaterial, readMaterialText } from '../storage/queries/materials';
import { makeBackup, restoreBackup } from './backup';
import { encodeVersion, toCloudFile } from './batch';
import { CloudError } from './cloudStore';
import { OtherAccountError, syncRound } from './round';
import { createMemoryStore } from './stores/memoryStore';

const DAY = 86_400_000;

async function account(devices = 2) {
  const files = new Map();
  const clock = { now: Date.UTC(2027, 0, 1) };
  async function device() {
    const library = await emptyLibrary(() => (clock.now += 1000));
    const store = createMemoryStore(files);
    const unreadable = new Map();
    return {
      library,
      store,
      unreadable,
      write: (...changes) => library.write(changes),
      sync: () => syncRound(library, store, unreadable, clock.now),
      notes: async () =>
        (await library.select('reflection', 'ORDER BY title')).map(n => `${n.title}=${n.bodyText}`),
    };
  }
  const all = await Promise.all(Array.from({ length: devices }, device));
  async function syncAll() {
    for (const one of [...all, ...all]) await one.sync();
  }
  return { files, clock, device, syncAll, a: all[0], b: all[1] };
}
const note = (id, bodyText, fields = {}) => reflection(id, { bodyText, ...fields });
const removal = id => ({ kind: 'reflection', id, deleted: true });

test('the later of two edits wins, and the other is one copy on every device', async () => {
  const { a, b, syncAll, device } = await account();
  await a.write(note('n', 'first'));
  await syncAll();
  for (const text of ['a1', 'a2', 'a3']) {
    await a.write(note('n', text, { folderId: 'f', tagIds: ['t'], verseIds: ['GEN.1.1'] }));
    await a.sync();
  }
  await b.write(note('n', 'b'));
  await syncAll();
  const late = await device();
  await late.sync();
  for (const one of [a, b, late]) expect(await one.notes()).toEqual(['n=b', 'n (conflict)=a3']);
  expect(await b.library.select('reflection', "WHERE id <> 'n'")).toMatchObject([
    { folderId: 'f', tagIds: ['t'], verseIds: ['GEN.1.1'], bodyHtml: '<p>a3</p>' },
  ]);
});

test('edits in turn, and the same words from both sides, make no copy', async () => {
  const { a, b, syncAll } = await account();
  for (const [one, text] of [a, b, a].map((one, index) => [one, `v${index}`])) {
    await one.write(note('n', text));
    await syncAll();
  }
  await a.write(note('n', 'same'));
  await b.write(note('n', 'same'));
  await syncAll();
  await a.write(note('n', 'last'));
  await syncAll();
  expect(await b.notes()).toEqual(['n=last']);
});

test.each([
  ['before', ['n (conflict)=edited']],
  ['after', ['n=edited']],
])('an edit made %s a delete elsewhere is kept', async (order, expected) => {
  const { a, b, syncAll } = await account();
  await a.write(note('n', 'first'));
  await syncAll();
  const steps = [() => a.write(note('n', 'edited')), () => b.write(removal('n'))];
  for (const step of order === 'before' ? steps : steps.reverse()) await step();
  await syncAll();
  expect([await a.notes(), await b.notes()]).toEqual([expected, expected]);
});

test('a losing summary, outline and memo become reflections on their first verse', async () => {
  const { a, b, syncAll } = await account();
  const place = { book: 19, chapter: 23 };
  const items = heading => [{ heading, startVerseId: 'PSA.23.1', endVerseId: 'PSA.23.6' }];
  const changes = text => [
    { kind: 'summary', id: 's', fields: { ...place, bodyText: text, folderId: null, tagIds: [] } },
    { kind: 'outline', id: 'o', fields: { ...place, items: items(text) } },
    {
      kind: 'phraseMemo',
      id: 'm',
      fields: { verseId: 'PSA.23.1', startChar: 0, endChar: 3, text },
    },
  ];
  await a.write(...changes('진 글'));
  await b.write(...changes('이긴 글'));
  await syncAll();
  expect((await a.notes()).sort()).toEqual([
    '시편 23:1 메모 (conflict)=진 글',
    '시편 23편 개요 (conflict)=Ⅰ. 진 글 (1–6절)',
    '시편 23편 요약 (conflict)=진 글',
  ]);
  expect((await b.library.select('reflection')).flatMap(n => n.verseIds)).toEqual(
    Array(3).fill('PSA.23.1'),
  );
});

test('saving an editor over words that arrived meanwhile keeps them as a copy', async () => {
  const { a, b, syncAll } = await account();
  await a.write(note('n', 'first'));
  await syncAll();
  const basedOn = wordingOf({ kind: 'reflection', ...(await a.library.get('reflection', 'n')) });
  await b.write(note('n', 'arrived'));
  await syncAll();
  await a.write({ ...note('n', 'typed'), basedOn });
  await syncAll();
  expect(await b.notes()).toEqual(['n=typed', 'n (conflict)=arrived']);
});

test('tags of one name are one, and merging them makes no edit lose', async () => {
  const { a, b, syncAll } = await account();
  for (const [one, id, names] of [
    [a, 'x', 'Grace, 은혜'],
    [b, 'y', 'grace'],
  ]) {
    const { tagIds, changes } = await findOrCreateTags(one.library, names);
    await one.write(...changes, note(id, 'first', { tagIds }));
  }
  await syncAll();
  await b.write({ kind: 'reflection', id: 'x', patch: { bodyText: 'b', bodyHtml: '<p>b</p>' } });
  await renameTag(a.library, (await readTags(a.library))[0], '은혜');
  await syncAll();
  expect(await a.notes()).toEqual(['x=b', 'y=first']);
  expect(await countTags(b.library)).toMatchObject([{ name: '은혜', uses: 2 }]);
});

test('after 30 days deleted text is gone from the devices and the cloud, for good', async () => {
  const { a, b, syncAll, files, clock } = await account();
  await a.write(note('n', 'secret'), note('kept', 'kept'));
  await syncAll();
  const [[oldName, oldText]] = files;
  await b.write(removal('n'));
  await syncAll();
  const traces = async () =>
    [[...files.values()], await b.library.database.all('SELECT * FROM reflection')].map(place =>
      JSON.stringify(place).includes('secret'),
    );
  clock.now += 29 * DAY;
  await syncAll();
  expect(await traces()).toEqual([true, true]);
  clock.now += DAY;
  await syncAll();
  expect(await traces()).toEqual([false, false]);
  files.set(oldName, oldText);
  await syncAll();
  expect(await a.notes()).toEqual(['kept=kept']);
  expect(await traces()).toEqual([false, false]);
});

test('damaged and newer files are reported, kept, and block nothing', async () => {
  const { a, b, files } = await account();
  await a.write(note('good', 'good'));
  await a.sync();
  const line = fields =>
    encodeVersion({
      ...note('x', 'x').fields,
      kind: 'reflection',
      id: 'x',
      updatedAt: 1,
      deleted: false,
      vector: {},
      ...fields,
    });
  const half = toCloudFile([line({}), line({ id: 'y', verseIds: ['GEN.99.1'] })]);
  const altered = toCloudFile([line({})]);
  files.set(half.name, half.text).set(altered.name, altered.text.replace('"x"', '"z"'));
  files.set('v2-later-0.json', '?').set('.DS_Store', '?');
  await b.sync();
  expect(await b.notes()).toEqual(['good=good']);
  expect([...b.unreadable.values()]).toEqual(['damaged', 'damaged', 'newer']);
  expect(files.size).toBe(5);
});

test('a file that the cloud refuses to give holds up nothing', async () => {
  const { a, b, files } = await account();
  for (const id of ['refused', 'good']) await a.write(note(id, id)).then(a.sync);
  const [[refused], { get }] = [files.keys(), b.store];
  b.store.get = name => (name === refused ? Promise.reject(new CloudError('refused')) : get(name));
  await b.write(note('sent', 'sent'));
  await b.sync();
  expect([await b.notes(), b.unreadable.size, files.size]).toEqual([
    ['good=good', 'sent=sent'],
    1,
    3,
  ]);
});

test('the end of an extraction undoes no edit made elsewhere, and a delete that loses no text', async () => {
  const { a, b, syncAll } = await account();
  const material = { kind: 'material', id: 'm' };
  const file = { fileType: 'pdf', fileName: 'a.pdf', sizeBytes: 1, extractError: null, tagIds: [] };
  await a.write(
    { ...material, fields: { ...file, title: 'first', extractStatus: 'extracting' } },
    { kind: 'materialText', id: 't', fields: { materialId: 'm', offset: 0, text: '본문' } },
  );
  await syncAll();
  await b.write({ ...material, patch: { title: 'typed' } });
  await a.write({ ...material, patch: { extractStatus: 'done' }, yields: true });
  await syncAll();
  expect(await a.library.get('material', 'm')).toMatchObject({ title: 'typed' });
  await deleteMaterial(a.library, 'm');
  await b.write({ ...material, patch: { title: 'kept' } });
  await syncAll();
  expect(await a.library.get('material', 'm')).toMatchObject({ title: 'kept' });
  expect(await readMaterialText(a.library, 'm')).toBe('본문');
});

test('received HTML is cleaned, and a long title is kept whole', async () => {
  const { a, files } = await account();
  const title = '가'.repeat(500);
  const bodyHtml = '<p onclick="x()">글<img src="http://127.0.0.1/x"><script>x()</script></p>';
  const stamp = { kind: 'reflection', id: 'n', updatedAt: 1, deleted: false, vector: { other: 1 } };
  const file = toCloudFile([encodeVersion({ ...note('n').fields, ...stamp, title, bodyHtml })]);
  files.set(file.name, file.text);
  await a.sync();
  expect(await a.library.get('reflection', 'n')).toMatchObject({ title, bodyHtml: '<p>글</p>' });
});

test('an emptied cloud is filled again, and another account gets nothing unasked', async () => {
  const { a, b, syncAll, files, device } = await account();
  await a.write(note('n', 'kept'));
  await syncAll();
  files.clear();
  await b.sync();
  const late = await device();
  await late.sync();
  expect([await b.notes(), await late.notes()]).toEqual([['n=kept'], ['n=kept']]);

  files.clear();
  a.store.account = 'stranger';
  await expect(a.sync()).rejects.toThrow(OtherAccountError);
  expect(files.size).toBe(0);
  await adoptAccount(a.library.database, 'stranger');
  await a.sync();
  expect([...files.values()].join()).toContain('kept');
});

test('of two edits of one instant, the winner is sent again when only its file is lost', async () => {
  const files = new Map();
  const libraries = await Promise.all(
    ['a', 'b', 'c'].map(name => openLibrary(openNodeDatabase(), name, () => 1)),
  );
  const [loser, winner, late] = libraries;
  const sync = library => syncRound(library, createMemoryStore(files), new Map(), 1);
  await loser.write([note('n', 'loses')]).then(() => sync(loser));
  await winner.write([note('n', 'wins')]).then(() => sync(winner));
  files.delete([...files.keys()][1]);
  await sync(winner).then(() => sync(late));
  expect(await late.get('reflection', 'n')).toMatchObject({ bodyText: 'wins' });
});

test('an edit made during an upload is sent the next time', async () => {
  const { a, b, syncAll } = await account();
  await a.write(note('n', 'first'));
  const { put } = a.store;
  a.store.put = file => ((a.store.put = put), a.write(note('n', 'second')).then(() => put(file)));
  await syncAll();
  expect(await b.notes()).toEqual(['n=second']);
});

test('files stay few, and on iCloud the replaced ones wait 30 days', async () => {
  const { a, files, clock } = await account();
  a.store.uploadDays = 30;
  for (let edit = 0; edit < 40; edit++) await a.write(note(`n${edit}`, 'x')).then(a.sync);
  expect(files.size).toBeGreaterThan(40);
  clock.now += 31 * DAY;
  await a.sync();
  expect(files.size).toBeLessThan(12);
});

test('a backup merges as sync does, and a damaged one changes nothing', async () => {
  const { a, b } = await account();
  await a.write(note('n', 'old'), note('only', 'here'), note('gone', 'secret'), removal('gone'));
  const backup = (await makeBackup(a.library)).join('');
  expect(backup).not.toContain('secret');
  await b.write(note('n', 'new'));
  await expect(restoreBackup(b.library, backup.slice(0, -9))).rejects.toThrow('damaged');
  await expect(restoreBackup(b.library, '{"format":2}')).rejects.toThrow('newer');
  expect(await b.notes()).toEqual(['n=new']);
  for (const text of [backup, backup.replace(/\n/g, '\r\n')]) await restoreBackup(b.library, text);
  expect(await b.notes()).toEqual(['n=new', 'n (conflict)=old', 'only=here']);
});
