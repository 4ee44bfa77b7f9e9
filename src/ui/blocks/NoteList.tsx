import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPassage } from '../../domain/bible/citation';
import { chapterPassage } from '../../domain/bible/passage';
import { verseKey } from '../../domain/bible/verseKey';
import type { NoteEntry } from '../../state/notes';
import { useLanguage } from '../messages/i18n';
import { useRoutes } from '../routes/params';
import { ListRow } from './lists';

export function NoteList({ notes }: { notes: readonly NoteEntry[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const [routes, language] = [useRoutes(), useLanguage()];
  function renderNote({ item: note }: { item: NoteEntry }): ReactElement {
    const chapter = note.book && note.chapter ? verseKey(note.book, note.chapter, 1) : undefined;
    const name = chapter && formatPassage(chapterPassage(chapter), language);
    return (
      <ListRow
        title={note.title ?? t('library.summaryOf', { name })}
        detail={note.preview}
        note={dayjs(note.updatedAt).format('YYYY.MM.DD')}
        onPress={() =>
          chapter
            ? routes.navigate('Summary', { chapter })
            : routes.navigate('Reflection', { id: note.id })
        }
      />
    );
  }
  return <FlashList data={notes} renderItem={renderNote} />;
}
