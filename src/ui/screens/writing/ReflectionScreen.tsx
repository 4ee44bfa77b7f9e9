import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatPassage } from '../../../domain/bible/citation';
import { toPassageId, verseRuns, versesOf } from '../../../domain/bible/passage';
import { fromVerseId, isVerseKey, toVerseId } from '../../../domain/bible/verseKey';
import { newId } from '../../../domain/ids';
import { cleanHtml, htmlToText, textToHtml } from '../../../domain/richText';
import { cleanText, LENGTH_LIMITS } from '../../../domain/text';
import { FORMATS, type Format, type RichTextHandle } from '../../../platform/editor/editorOptions';
import { RichText } from '../../../platform/editor/RichText';
import { saveFiled, useFiled } from '../../../state/notes';
import { useServices } from '../../../state/services';
import { FormField, lengthProblem } from '../../blocks/FormField';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps } from '../../routes/params';
import { filing, filingProblems, FolderField, TagsField } from './FilingFields';
import { Form } from './Form';
import { allLinked, LinkedVerses, linkProblem } from './LinkedVerses';

const fields = filing.extend({
  title: z.string(),
  verses: z.array(z.number().refine(isVerseKey)),
  reference: z.string().default(''),
});
/** Drafts from before rich text hold a plain `body`. */
const schema = z.union([
  fields.extend({ html: z.string() }),
  fields
    .extend({ body: z.string() })
    .transform(({ body, ...rest }) => ({ ...rest, html: textToHtml(body) })),
]);

export function ReflectionScreen({
  route: { params },
}: ScreenProps<'Reflection'>): ReactElement | null {
  const { t } = useTranslation();
  const [language, { library }] = [useLanguage(), useServices()];
  const [id] = useState(() => params.id ?? newId());
  const editor = useRef<RichTextHandle>(null);
  const stored = useFiled('reflection', id);
  if (!stored) return null;
  const { item: note } = stored;
  const preset = params.id === undefined ? params.passages : [];

  function save(value: z.infer<typeof schema>, basedOn: string): Promise<void> {
    const runs = verseRuns(allLinked(value));
    const citations = runs.slice(0, 2).map(run => formatPassage(run, language));
    const bodyHtml = cleanHtml(value.html);
    const written = {
      title: cleanText(value.title) || citations.join(', '),
      bodyHtml,
      bodyText: htmlToText(bodyHtml),
      verseIds: runs.flatMap(versesOf).map(toVerseId),
      createdAt: note?.createdAt ?? Date.now(),
    };
    return saveFiled(library, value, filed => ({
      kind: 'reflection',
      id,
      basedOn,
      fields: { ...written, ...filed },
    }));
  }
  const verses = note?.verseIds.map(fromVerseId) ?? preset.flatMap(versesOf);
  const formatLabels = Object.fromEntries(FORMATS.map(format => [format, t(`library.${format}`)]));
  return (
    <Form
      title={t('library.reflection')}
      draftName={`reflection/${params.id ?? preset.map(toPassageId).join()}`}
      schema={schema}
      record={note && { kind: 'reflection', ...note }}
      saved={{
        ...stored.filing,
        title: note?.title ?? '',
        html: note?.bodyHtml || '<p></p>',
        verses,
        reference: '',
      }}
      problems={value => ({
        [t('library.title')]: lengthProblem(value.title, LENGTH_LIMITS.title),
        [t('materials.links')]: linkProblem(value, language),
        ...filingProblems(value),
      })}
      readLatest={async () => editor.current?.read().then(html => ({ html }))}
      save={save}
    >
      {(value, change) => (
        <>
          <FormField
            label={t('library.title')}
            text={value.title}
            limit={LENGTH_LIMITS.title}
            onChange={title => change({ title })}
          />
          <RichText
            ref={editor}
            html={value.html}
            label={t('library.body')}
            formatLabels={formatLabels as Record<Format, string>}
            onChange={html => change({ html })}
          />
          <LinkedVerses links={value} onChange={change} />
          <FolderField text={value.folder} onChange={folder => change({ folder })} />
          <TagsField text={value.tags} onChange={tags => change({ tags })} />
        </>
      )}
    </Form>
  );
}
