import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPassage } from '../../../../domain/bible/citation';
import { rangesOverlap, versePassage } from '../../../../domain/bible/passage';
import { quotePassage } from '../../../../domain/bible/quotation';
import type { Verse } from '../../../../domain/bible/verse';
import { fromVerseId } from '../../../../domain/bible/verseKey';
import { chapterScope } from '../../../../domain/outline/scope';
import { otherSide, type Side } from '../../../../domain/panes';
import { setHighlight, toggleBookmark } from '../../../../state/reader/marks';
import { reader } from '../../../../state/reader/readerSlice';
import type { Reading } from '../../../../state/reader/useReading';
import { useServices } from '../../../../state/services';
import { useAppDispatch } from '../../../../state/store';
import { Icon, type IconName } from '../../../blocks/Icon';
import { Label } from '../../../blocks/Label';
import { ListRow } from '../../../blocks/lists';
import { Tap } from '../../../blocks/Tap';
import { attempt, copy } from '../../../blocks/toasts';
import { useLanguage } from '../../../messages/i18n';
import { useRoutes } from '../../../routes/params';
import { Sheet } from '../../../sheets/Sheet';
import { space } from '../../../theme/tokens';
import { Swatches } from './Swatches';
import { CrossReferences, HanjaWords } from './VerseLookups';

interface VerseSheetProps {
  side: Side;
  verse: Verse;
  reading: Reading;
  onClose: () => void;
}

export function VerseSheet({ side, verse, reading, onClose }: VerseSheetProps): ReactElement {
  const { t } = useTranslation();
  const [dispatch, routes, language] = [useAppDispatch(), useRoutes(), useLanguage()];
  const { library } = useServices();
  const [page, setPage] = useState<'crossReferences' | 'hanja'>();
  const { key } = verse;
  const passage = versePassage(key, verse.lastKey);
  const citation = formatPassage(passage, language);
  const isKrv = reading.translation === 'krv';
  const bookmarked = reading.bookmarked.has(key);
  const closing =
    <Args extends unknown[]>(act: (...args: Args) => unknown) =>
    (...args: Args): void => {
      onClose();
      act(...args);
    };
  const action = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Tap style={styles.action} onPress={onPress}>
      <Icon icon={icon} />
      <Label size="caption" style={{ textAlign: 'center' }}>
        {label}
      </Label>
    </Tap>
  );

  return (
    <Sheet title={page ? `${citation} · ${t(`reader.${page}`)}` : citation} onClose={onClose}>
      {page === 'hanja' && <HanjaWords verse={verse} />}
      {page === 'crossReferences' && (
        <CrossReferences
          verse={verse}
          translation={reading.translation}
          onOpen={closing((stops, index) =>
            dispatch(reader.tour({ side: otherSide(side), source: passage, stops, index })),
          )}
        />
      )}
      {!page && (
        <>
          <Swatches
            chosen={reading.highlights.get(key)}
            onChoose={closing(color => attempt(setHighlight(library, key, color)))}
          />
          <View style={styles.actions}>
            {action('link-variant', t('reader.crossReferences'), () => setPage('crossReferences'))}
            {isKrv &&
              action(
                'comment-text-outline',
                t('reader.memo'),
                closing(() => routes.navigate('Memo', { verse: key })),
              )}
            {isKrv && action('ideogram-cjk', t('reader.hanja'), () => setPage('hanja'))}
            {action(
              'pencil-outline',
              t('reader.reflect'),
              closing(() => routes.navigate('Reflection', { passages: [passage] })),
            )}
            {action(
              bookmarked ? 'bookmark' : 'bookmark-outline',
              t(bookmarked ? 'reader.removeBookmark' : 'reader.bookmark'),
              closing(() => attempt(toggleBookmark(library, passage, citation))),
            )}
            {action(
              'content-copy',
              t('reader.copyVerse'),
              closing(() => copy(quotePassage(passage, reading, language))),
            )}
            {action(
              'content-cut',
              t('outlines.startHere'),
              closing(() =>
                routes.navigate('OutlineEditor', { scope: chapterScope(key), splitAt: key }),
              ),
            )}
          </View>
          {reading.memos
            .filter(memo => isKrv && fromVerseId(memo.verseId) === key)
            .map(({ id, text, startChar, endChar }) => (
              <ListRow
                key={id}
                icon="comment-text-outline"
                title={verse.text.slice(startChar, endChar)}
                detail={text}
                onPress={closing(() => routes.navigate('Memo', { verse: key, id }))}
              />
            ))}
          {reading.links
            .filter(link => link.kind === 'reflection' && rangesOverlap(link, passage))
            .map(({ id, title }) => (
              <ListRow
                key={id}
                icon="note-text-outline"
                title={title}
                onPress={closing(() => routes.navigate('Reflection', { id }))}
              />
            ))}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.s },
  action: { width: '25%', alignItems: 'center', justifyContent: 'flex-start', padding: space.s },
});
