import { expect, test } from '@jest/globals';
import { emptyLibrary, reflection } from '../../../test/library';
import { spellPath } from '../../domain/labels';
import {
  countTags,
  deleteLabel,
  findOrCreateFolder,
  findOrCreateTags,
  readFolders,
  readTags,
  renameFolder,
  renameTag,
} from './labels';
import { listItems } from './notes';

async function file(library, id, path, names = '') {
  const { folderId, changes: folders } = await findOrCreateFolder(library, path);
  const { tagIds, changes: tags } = await findOrCreateTags(library, names);
  await library.write([...folders, ...tags, reflection(id, { folderId, tagIds })]);
}
const titles = async (library, filter, limit = 9) =>
  (await listItems(library, filter, limit)).map(item => item.title);

test('tags are one whatever their case, form or spaces, and weigh the items that they share', async () => {
  let time = 0;
  const library = await emptyLibrary(() => ++time);
  await file(library, 'a', '', 'Grace, grace ,믿음');
  await file(library, 'b', '', `GRACE，${'믿음'.normalize('NFD')}, __proto__`);
  await file(library, 'c', '', '믿음');
  const [, grace, faith] = await readTags(library);
  expect(await countTags(library, grace)).toMatchObject([
    { name: '믿음', uses: 2 },
    { name: '__proto__', uses: 1 },
  ]);
  expect(await titles(library, { tag: grace })).toEqual(['b', 'a']);
  expect(await titles(library, {}, 2)).toEqual(['c', 'b']);

  await renameTag(library, faith, 'grace');
  const [merged] = await countTags(library);
  expect(merged).toMatchObject({ name: 'Grace', uses: 3 });
  await deleteLabel(library, 'tag', merged);
  expect(await countTags(library)).toMatchObject([{ name: '__proto__' }]);
  expect(await titles(library, {})).toEqual(['c', 'b', 'a']);
});

test('folders of one name merge with what is in them, and a deleted one loses no note', async () => {
  const library = await emptyLibrary();
  const paths = async () => (await readFolders(library)).map(spellPath);
  await file(library, 'a', '주일 / 청년');
  await file(library, 'b', '수요 / 청년');
  await file(library, 'c', ' 주일 / 1/5 ');
  await renameFolder(library, (await readFolders(library))[0], '주일');
  expect(await paths()).toEqual(['주일', '주일 / 1/5', '주일 / 청년']);
  const [top, , youth] = await readFolders(library);
  expect((await titles(library, { folder: youth })).sort()).toEqual(['a', 'b']);
  await deleteLabel(library, 'folder', top);
  expect(await paths()).toEqual(['1/5', '청년']);
  expect(await titles(library, {})).toHaveLength(3);
});
