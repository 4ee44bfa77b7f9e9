import { useTranslation } from 'react-i18next';
import { formatPassage } from '../../../../domain/bible/citation';
import { chapterPassage } from '../../../../domain/bible/passage';
import { bookOf } from '../../../../domain/bible/verseKey';
import { chapterScope } from '../../../../domain/outline/scope';
import { chapterBeside, type Side } from '../../../../domain/panes';
import { setPanel } from '../../../../state/materialsPanel';
import { bookmarksAt, toggleBookmark } from '../../../../state/reader/marks';
import { paneOf, reader } from '../../../../state/reader/readerSlice';
import { useQuery, useServices } from '../../../../state/services';
import { changeSettings } from '../../../../state/settings';
import { useAppDispatch, useAppSelector, useSetting } from '../../../../state/store';
import { attempt } from '../../../blocks/toasts';
import { useLanguage } from '../../../messages/i18n';
import { useRoutes } from '../../../routes/params';
import type { MenuItem } from '../../../sheets/Sheet';

/** A pane's rarer actions. */
export function usePaneMenu(side: Side): { title: string; items: MenuItem[] } {
  const { t } = useTranslation();
  const [dispatch, routes, { library }] = [useAppDispatch(), useRoutes(), useServices()];
  const pane = useAppSelector(state => paneOf(state.reader, side));
  const comparing = useAppSelector(state => state.reader.b !== null);
  const showHeadings = useSetting('showHeadings');
  const chapter = chapterPassage(pane.top);
  const title = formatPassage(chapter, useLanguage());
  const bookmarks = useQuery(['bookmarksAt', chapter], ['bookmark'], () =>
    bookmarksAt(library, chapter),
  );
  const item = (icon: MenuItem['icon'], name: string, onPress: () => void, disabled = false) => ({
    icon,
    title: name,
    onPress,
    disabled,
  });
  const travel = (way: 'back' | 'forward', icon: MenuItem['icon']): MenuItem =>
    item(icon, t(`reader.${way}`), () => dispatch(reader.travel({ side, way })), !pane[way].length);
  const turn = (step: 1 | -1, icon: MenuItem['icon'], name: string): MenuItem =>
    item(
      icon,
      name,
      () => dispatch(reader.turn({ side, step })),
      !chapterBeside(pane.passage, step),
    );
  const whileComparing = [
    turn(-1, 'menu-left', t('reader.previous')),
    turn(1, 'menu-right', t('reader.next')),
    item('format-list-numbered', t('outlines.edit'), () =>
      routes.navigate('OutlineEditor', { scope: chapterScope(pane.top) }),
    ),
    item('file-document-outline', t('common.Materials'), () =>
      dispatch(setPanel({ listing: true })),
    ),
  ];
  const items = [
    travel('back', 'arrow-u-left-top'),
    travel('forward', 'arrow-u-right-top'),
    ...(comparing ? whileComparing : []),
    item('text-box-outline', t('reader.summary'), () =>
      routes.navigate('Summary', { chapter: chapter.start }),
    ),
    item('file-tree-outline', t('outlines.bookOutline'), () =>
      routes.navigate('BookOutline', { book: bookOf(pane.top) }),
    ),
    item(
      'format-header-pound',
      t(showHeadings ? 'outlines.hideHeadings' : 'outlines.showHeadings'),
      () => dispatch(changeSettings({ showHeadings: !showHeadings })),
    ),
    item(
      'bookmark-plus-outline',
      t(bookmarks.data?.length ? 'reader.removeBookmark' : 'reader.bookmarkChapter'),
      () =>
        void attempt(
          toggleBookmark(library, chapter, title),
          t(bookmarks.data?.length ? 'reader.bookmarkRemoved' : 'reader.bookmarkAdded'),
        ),
    ),
    item('bookmark-multiple-outline', t('library.bookmarks'), () => routes.navigate('Bookmarks')),
    item('cog-outline', t('library.settings'), () => routes.navigate('Settings')),
  ];
  return { title, items };
}
