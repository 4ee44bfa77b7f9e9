import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import { chapterPassage, versePassage } from '../../../domain/bible/passage';
import { verseKey } from '../../../domain/bible/verseKey';
import type { Hit } from '../../../domain/search/results';
import type { MarkedText } from '../../../domain/search/snippet';
import { SelectableText } from '../../../platform/SelectableText';
import { IconButton } from '../../blocks/Icon';
import { ListRow, RowWithActions } from '../../blocks/lists';
import { copy } from '../../blocks/toasts';
import { markStyles } from '../../blocks/VerseRow';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage, useRoutes } from '../../routes/params';
import { Confirm } from '../../sheets/Confirm';
import { color, FONT } from '../../theme/tokens';

const plain = (runs: MarkedText): string => runs.map(run => run.text).join('');
const marked = (runs: MarkedText): ReactElement[] =>
  runs.map((run, index) => (
    <Text
      key={index}
      testID={run.marked ? 'match' : undefined}
      style={run.marked && markStyles.echo}
    >
      {run.text}
    </Text>
  ));

function useTarget(hit: Hit): { title: string; open: () => void } {
  const [language, openPassage, routes] = [useLanguage(), useOpenPassage(), useRoutes()];
  if (hit.kind === 'material') {
    const open = (): void => routes.navigate('Material', { id: hit.id, at: hit.match });
    return { title: plain(hit.title), open };
  }
  if (hit.kind === 'reflection') {
    return { title: plain(hit.title), open: () => routes.navigate('Reflection', { id: hit.id }) };
  }
  if (hit.kind === 'summary') {
    const chapter = verseKey(hit.book, hit.chapter, 1);
    const title = formatPassage(chapterPassage(chapter), language);
    return { title, open: () => routes.navigate('Summary', { chapter }) };
  }
  const passage =
    hit.kind === 'outline' ? versePassage(hit.start, hit.end) : versePassage(hit.verse);
  const open = (): void =>
    hit.kind === 'phraseMemo'
      ? routes.navigate('Memo', { verse: hit.verse, id: hit.id })
      : openPassage(passage);
  return { title: formatPassage(passage, language), open };
}

export function HitRow({ hit }: { hit: Hit }): ReactElement {
  const { t } = useTranslation();
  const { title, open } = useTarget(hit);
  const [selecting, setSelecting] = useState(false);
  return (
    <>
      <RowWithActions
        actions={
          <IconButton
            icon="content-copy"
            size={18}
            tone="quiet"
            label={t('library.selectText')}
            onPress={() => setSelecting(true)}
          />
        }
      >
        <ListRow
          detailLines={0}
          testID="hit"
          title={'title' in hit ? marked(hit.title) : title}
          detail={marked(hit.snippet)}
          onPress={open}
          onLongPress={() => setSelecting(true)}
        />
      </RowWithActions>
      {selecting && (
        <Confirm
          question={title}
          action={t('common.copy')}
          onCancel={() => setSelecting(false)}
          onConfirm={() => (setSelecting(false), copy(`${plain(hit.snippet)}\n(${title})`))}
        >
          <SelectableText style={{ fontFamily: FONT, fontSize: 16, color: color.text }}>
            {plain(hit.snippet)}
          </SelectableText>
        </Confirm>
      )}
    </>
  );
}
