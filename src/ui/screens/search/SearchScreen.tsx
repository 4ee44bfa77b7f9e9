import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import { passageTyped } from '../../../domain/references/parseReference';
import { QueryTooLongError } from '../../../domain/search/query';
import {
  FIRST_PAGES,
  PAGE_SIZE,
  SEARCH_KINDS,
  type Hit,
  type ResultGroup,
  type SearchKind,
} from '../../../domain/search/results';
import { useSearch } from '../../../state/useSearch';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { Band, EmptyState, ListRow } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { ToggleChip } from '../../blocks/ToggleChip';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';
import { layout, space } from '../../theme/tokens';
import { HitRow } from './HitRow';
import { QueryField } from './QueryField';

type Row = { type: 'hit'; hit: Hit } | { type: 'heading' | 'more'; group: ResultGroup };

const rowsOf = (group: ResultGroup): Row[] => [
  { type: 'heading', group },
  ...group.hits.map(hit => ({ type: 'hit' as const, hit })),
  ...(group.count > group.hits.length ? [{ type: 'more' as const, group }] : []),
];

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [language, openPassage] = [useLanguage(), useOpenPassage()];
  const [meaning, setMeaning] = useState(false);
  const [kinds, setKinds] = useState<SearchKind[]>([]);
  const [limits, setLimits] = useState(FIRST_PAGES);
  const { query, type, groups, earlier, error } = useSearch({ meaning, limits });
  const shown = groups.filter(
    ({ kind, count }) => count > 0 && (kinds.length === 0 || kinds.includes(kind)),
  );
  const passage = passageTyped(query);
  const failure = error instanceof QueryTooLongError ? t('library.queryTooLong') : error?.message;

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'hit') return <HitRow hit={row.hit} />;
    const { kind, count, hits } = row.group;
    if (row.type === 'heading') return <Band>{`${t(`library.kind_${kind}`)} ${count}`}</Band>;
    return (
      <Action onPress={() => setLimits({ ...limits, [kind]: hits.length + PAGE_SIZE })}>
        {t('library.showMore')}
      </Action>
    );
  }
  return (
    <Screen tab title={t('common.Search')}>
      <View style={[layout.row, { margin: space.m, marginBottom: 0, gap: space.s }]}>
        <QueryField
          onType={typed => (typed.query !== query && setLimits(FIRST_PAGES), type(typed))}
        />
        <ToggleChip
          icon="lightbulb-outline"
          label={t('library.meaning')}
          on={meaning}
          onPress={() => setMeaning(!meaning)}
        />
      </View>
      <View style={[layout.wrap, { paddingHorizontal: space.m, columnGap: space.xs, rowGap: 0 }]}>
        {SEARCH_KINDS.map(kind => (
          <ToggleChip
            key={kind}
            label={t(`library.kind_${kind}`)}
            count={groups.find(group => group.kind === kind)?.count}
            on={kinds.includes(kind)}
            onPress={() => setKinds(xor(kinds, [kind]))}
          />
        ))}
      </View>
      {earlier !== undefined && <Band>{t('library.resultsFor', { query: earlier })}</Band>}
      {passage && (
        <ListRow
          icon="book-open-outline"
          title={formatPassage(passage, language)}
          onPress={() => openPassage(passage)}
        />
      )}
      {failure || (shown.length === 0 && !passage) ? (
        <EmptyState
          text={failure ?? t(query.trim() ? 'library.noResults' : 'library.searchHint')}
        />
      ) : (
        <LongList
          key={`${query} ${meaning} ${kinds.join()}`}
          data={shown.flatMap(rowsOf)}
          getItemType={row => row.type}
          renderItem={renderRow}
        />
      )}
    </Screen>
  );
}
