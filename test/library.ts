import { newWriter } from '../src/domain/ids';
import { textToHtml } from '../src/domain/richText';
import { openLibrary } from '../src/storage/openLibrary';
import { openNodeDatabase } from '../tools/nodeDatabase';

export const emptyLibrary = (now?) => openLibrary(openNodeDatabase(), newWriter(), now);

/** The change that saves a reflection, titled by its id. */
export const reflection = (id, { bodyText = '', ...fields } = {}) => ({
  kind: 'reflection',
  id,
  fields: {
    title: id,
    bodyHtml: textToHtml(bodyText),
    bodyText,
    verseIds: ['ROM.8.28'],
    folderId: null,
    tagIds: [],
    createdAt: 1,
    ...fields,
  },
});
