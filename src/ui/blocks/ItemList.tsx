import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPassage } from '../../domain/bible/citation';
import { versePassage } from '../../domain/bible/passage';
import { scopePassage } from '../../domain/outline/scope';
import { useItems, type ItemFilter, type ListedItem } from '../../state/notes';
import { useLanguage } from '../messages/i18n';
import { useRoutes } from '../routes/params';
import { KIND_ICONS } from './Icon';
import { ListRow, RowWithActions } from './lists';
import { LongList } from './LongList';

interface ItemListProps {
  filter: ItemFilter;
  empty: ReactElement;
  actions?: (item: ListedItem, title: string) => ReactNode;
}

/** Reflections, summaries and materials, newest first. */
export function ItemList({ filter, empty, actions }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const [routes, language] = [useRoutes(), useLanguage()];
  const { rows, showMore } = useItems(filter);
  function open(item: ListedItem): void {
    if (item.kind === 'summary') routes.push('Summary', { chapter: scopePassage(item).start });
    else routes.push(item.kind === 'material' ? 'Material' : 'Reflection', { id: item.id });
  }
  function renderItem({ item }: { item: ListedItem }): ReactElement {
    const title =
      item.kind === 'summary'
        ? t('library.summaryOf', { name: formatPassage(scopePassage(item), language) })
        : item.title;
    const citation =
      item.kind === 'reflection' &&
      item.start &&
      formatPassage(versePassage(item.start, item.end), language);
    const date = dayjs(item.updatedAt).format('YYYY.MM.DD');
    return (
      <RowWithActions actions={actions?.(item, title)}>
        <ListRow
          testID="item"
          icon={'tag' in filter ? KIND_ICONS[item.kind] : undefined}
          title={title}
          detail={item.preview.replace(/\s+/g, ' ')}
          footnote={citation && citation !== title ? `${citation} · ${date}` : date}
          onPress={() => open(item)}
        />
      </RowWithActions>
    );
  }
  if (rows?.length === 0) return empty;
  return (
    <LongList
      key={JSON.stringify(filter)}
      data={rows}
      renderItem={renderItem}
      onEndReached={showMore}
    />
  );
}
