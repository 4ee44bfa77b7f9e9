import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { formatPassage } from '../../../domain/bible/citation';
import { versePassage } from '../../../domain/bible/passage';
import { toVerseId } from '../../../domain/bible/verseKey';
import { wordsOf } from '../../../domain/compare/words';
import { newId } from '../../../domain/ids';
import { LENGTH_LIMITS } from '../../../domain/text';
import { useReading } from '../../../state/reader/useReading';
import { useServices } from '../../../state/services';
import { Choice } from '../../blocks/Choice';
import { emptyProblem, FormField, lengthProblem } from '../../blocks/FormField';
import { Label } from '../../blocks/Label';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps } from '../../routes/params';
import { layout } from '../../theme/tokens';
import { Form } from './Form';

const schema = z.object({ startChar: z.number(), endChar: z.number(), text: z.string() });

export function MemoScreen({ route: { params } }: ScreenProps<'Memo'>): ReactElement | null {
  const { t } = useTranslation();
  const [language, { library }] = [useLanguage(), useServices()];
  const [id] = useState(() => params.id ?? newId());
  const [extending, setExtending] = useState(false);
  const [passage, verseId] = [versePassage(params.verse), toVerseId(params.verse)];
  const reading = useReading('krv', passage);
  const verse = reading?.verses.find(({ key }) => key === params.verse);
  if (!verse) return null;
  const stored = reading?.memos.find(memo => memo.id === id);
  const { startChar = 0, endChar = 0, text = '' } = stored ?? {};
  return (
    <Form
      title={formatPassage(passage, language)}
      draftName={`memo/${params.id ?? verseId}`}
      schema={schema}
      saved={{ startChar, endChar, text }}
      problems={memo => ({
        [t('reader.memo')]:
          (memo.endChar === 0 && t('library.pickPhrase')) ||
          emptyProblem(memo.text) ||
          lengthProblem(memo.text, LENGTH_LIMITS.phraseMemo),
      })}
      record={stored && { kind: 'phraseMemo', ...stored }}
      save={(memo, basedOn) =>
        library.write([{ kind: 'phraseMemo', id, basedOn, fields: { ...memo, verseId } }])
      }
    >
      {(memo, change, refused) => (
        <>
          <Label size="small" tone={refused && memo.endChar === 0 ? 'danger' : 'quiet'}>
            {t('library.pickPhrase')}
          </Label>
          <View style={layout.wrap}>
            {wordsOf(verse.text).map(({ text: word, start, end }) => (
              <Choice
                key={start}
                text={word}
                filled={memo.startChar <= start && end <= memo.endChar}
                onPress={() => {
                  const from = extending ? memo : { startChar: start, endChar: end };
                  change({
                    startChar: Math.min(from.startChar, start),
                    endChar: Math.max(from.endChar, end),
                  });
                  setExtending(!extending);
                }}
              />
            ))}
          </View>
          <FormField
            multiline
            label={t('reader.memo')}
            text={memo.text}
            limit={LENGTH_LIMITS.phraseMemo}
            problem={refused && emptyProblem(memo.text)}
            onChange={typed => change({ text: typed })}
          />
        </>
      )}
    </Form>
  );
}
