import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPassage } from '../../../domain/bible/citation';
import { chapterPassage } from '../../../domain/bible/passage';
import { bookOf, chapterOf } from '../../../domain/bible/verseKey';
import { summaryId } from '../../../domain/ids';
import { readFiling, saveFiled } from '../../../state/notes';
import { useQuery, useServices } from '../../../state/services';
import { FormField } from '../../blocks/FormField';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps } from '../../routes/params';
import { filedText, FilingFields, isValidFiling } from './FilingFields';
import { Form } from './Form';

export function SummaryScreen({ route: { params } }: ScreenProps<'Summary'>): ReactElement | null {
  const { t } = useTranslation();
  const [language, { library }] = [useLanguage(), useServices()];
  const [book, chapter] = [bookOf(params.chapter), chapterOf(params.chapter)];
  const id = summaryId(book, chapter);
  const { data } = useQuery(['summary', id], ['summary'], async () => {
    const note = await library.get('summary', id);
    return { note, filing: await readFiling(library, note) };
  });
  if (!data) return null;
  return (
    <Form
      title={t('library.summaryOf', {
        name: formatPassage(chapterPassage(params.chapter), language),
      })}
      draftName={`summary/${id}`}
      schema={filedText}
      saved={{ ...data.filing, body: data.note?.bodyText ?? '' }}
      isValid={value => Boolean(value.body.trim()) && isValidFiling(value)}
      save={value =>
        saveFiled(library, value, filed => ({
          kind: 'summary',
          id,
          fields: { book, chapter, bodyText: value.body, ...filed },
        }))
      }
      remove={data.note && (() => library.write([{ kind: 'summary', id, deleted: true }]))}
    >
      {(value, change, refused) => (
        <>
          <FormField
            multiline
            label={t('library.body')}
            text={value.body}
            problem={refused && !value.body.trim() && t('library.required')}
            onChange={body => change({ body })}
          />
          <FilingFields value={value} onChange={change} />
        </>
      )}
    </Form>
  );
}
