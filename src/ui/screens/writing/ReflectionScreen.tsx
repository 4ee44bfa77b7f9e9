import escape from 'lodash/escape';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { formatPassage } from '../../../domain/bible/citation';
import { containsVerse, toPassageId, verseRuns, versesOf } from '../../../domain/bible/passage';
import { fromVerseId, isVerseKey, toVerseId } from '../../../domain/bible/verseKey';
import { newId } from '../../../domain/ids';
import { cleanText, LENGTH_LIMITS } from '../../../domain/text';
import { readFiling, saveFiled } from '../../../state/notes';
import { useQuery, useServices } from '../../../state/services';
import { Problem } from '../../blocks/Action';
import { FormField, lengthProblem } from '../../blocks/FormField';
import { IconButton } from '../../blocks/Icon';
import { PillButton } from '../../blocks/PillButton';
import { ReferenceField } from '../../blocks/ReferenceField';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage, type ScreenProps } from '../../routes/params';
import { layout } from '../../theme/tokens';
import { filedText, FilingFields, isValidFiling } from './FilingFields';
import { Form } from './Form';

const schema = filedText.extend({
  title: z.string(),
  verses: z.array(z.number().refine(isVerseKey)),
});

const toParagraphs = (text: string): string =>
  text
    .split('\n')
    .map(line => `<p>${escape(line)}</p>`)
    .join('');

export function ReflectionScreen({
  route: { params },
}: ScreenProps<'Reflection'>): ReactElement | null {
  const { t } = useTranslation();
  const [language, openPassage, { library }] = [useLanguage(), useOpenPassage(), useServices()];
  const [id] = useState(() => params.id ?? newId());
  const preset = params.id === undefined ? params.passages : [];
  const { data } = useQuery(['reflection', id], ['reflection'], async () => {
    const note = await library.get('reflection', id);
    return { note, filing: await readFiling(library, note) };
  });
  if (!data) return null;
  const { note, filing } = data;

  function save({ title, body, verses, ...place }: z.infer<typeof schema>): Promise<void> {
    const runs = verseRuns(verses);
    const fields = {
      title:
        cleanText(title) ||
        runs
          .slice(0, 2)
          .map(run => formatPassage(run, language))
          .join(', '),
      bodyText: body,
      bodyHtml: toParagraphs(body),
      verseIds: runs.flatMap(versesOf).map(toVerseId),
      createdAt: note?.createdAt ?? Date.now(),
    };
    return saveFiled(library, place, filed => ({
      kind: 'reflection',
      id,
      fields: { ...fields, ...filed },
    }));
  }
  const verses = note?.verseIds.map(fromVerseId) ?? preset.flatMap(versesOf);
  return (
    <Form
      title={t('library.reflection')}
      draftName={`reflection/${params.id ?? preset.map(toPassageId).join()}`}
      schema={schema}
      saved={{ ...filing, title: note?.title ?? '', body: note?.bodyText ?? '', verses }}
      isValid={value =>
        value.verses.length > 0 &&
        !lengthProblem(value.title, LENGTH_LIMITS.title) &&
        isValidFiling(value)
      }
      save={save}
      remove={note && (() => library.write([{ kind: 'reflection', id, deleted: true }]))}
    >
      {(value, change) => (
        <>
          <FormField
            label={t('library.title')}
            text={value.title}
            limit={LENGTH_LIMITS.title}
            onChange={title => change({ title })}
          />
          <FormField
            multiline
            label={t('library.body')}
            text={value.body}
            onChange={body => change({ body })}
          />
          <View style={layout.wrap}>
            {verseRuns(value.verses).map(run => (
              <View key={run.start} style={layout.row}>
                <PillButton text={formatPassage(run, language)} onPress={() => openPassage(run)} />
                <IconButton
                  icon="close"
                  size={18}
                  label={t('library.removeVerse', { name: formatPassage(run, language) })}
                  onPress={() =>
                    change({ verses: value.verses.filter(key => !containsVerse(run, key)) })
                  }
                />
              </View>
            ))}
          </View>
          <Problem text={value.verses.length === 0 && t('library.needsVerse')} />
          <ReferenceField
            key={value.verses.length}
            action={t('library.addVerse')}
            onPassage={passage => void change({ verses: [...value.verses, ...versesOf(passage)] })}
          />
          <FilingFields value={value} onChange={change} />
        </>
      )}
    </Form>
  );
}
