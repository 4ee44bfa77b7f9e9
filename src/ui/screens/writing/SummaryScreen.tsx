import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatPassage } from '../../../domain/bible/citation';
import { chapterPassage } from '../../../domain/bible/passage';
import { bookOf, chapterOf } from '../../../domain/bible/verseKey';
import { summaryId } from '../../../domain/ids';
import { saveFiled, useFiled } from '../../../state/notes';
import { useServices } from '../../../state/services';
import { emptyProblem, FormField } from '../../blocks/FormField';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps } from '../../routes/params';
import { filing, filingProblems, FolderField, TagsField } from './FilingFields';
import { Form } from './Form';

const schema = filing.extend({ body: z.string() });

export function SummaryScreen({ route: { params } }: ScreenProps<'Summary'>): ReactElement | null {
  const { t } = useTranslation();
  const [language, { library }] = [useLanguage(), useServices()];
  const [book, chapter] = [bookOf(params.chapter), chapterOf(params.chapter)];
  const id = summaryId(book, chapter);
  const stored = useFiled('summary', id);
  if (!stored) return null;
  const { item } = stored;
  return (
    <Form
      title={t('library.summaryOf', {
        name: formatPassage(chapterPassage(params.chapter), language),
      })}
      draftName={`summary/${id}`}
      schema={schema}
      saved={{ ...stored.filing, body: item?.bodyText ?? '' }}
      problems={value => ({
        [t('library.body')]: emptyProblem(value.body),
        ...filingProblems(value),
      })}
      save={(value, basedOn) =>
        saveFiled(library, value, filed => ({
          kind: 'summary',
          id,
          basedOn,
          fields: { book, chapter, bodyText: value.body, ...filed },
        }))
      }
      record={item && { kind: 'summary', ...item }}
    >
      {(value, change, refused) => (
        <>
          <FormField
            multiline
            label={t('library.body')}
            text={value.body}
            problem={refused && emptyProblem(value.body)}
            onChange={body => change({ body })}
          />
          <FolderField text={value.folder} onChange={folder => change({ folder })} />
          <TagsField text={value.tags} onChange={tags => change({ tags })} />
        </>
      )}
    </Form>
  );
}
