import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumbers, formatPassage } from '../../../domain/bible/citation';
import type { Passage } from '../../../domain/bible/passage';
import { translationName } from '../../../domain/bible/quotation';
import { otherSide, type Side } from '../../../domain/panes';
import { paneOf, reader } from '../../../state/reader/readerSlice';
import { suggestionsFor } from '../../../state/reader/useComparison';
import { useQuery } from '../../../state/services';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { Band, ListRow } from '../../blocks/lists';
import { useLanguage } from '../../messages/i18n';

/** What to read beside the other pane, and the pairs that were compared lately. */
export function Suggestions({ side, onDone }: { side: Side; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [dispatch, language] = [useAppDispatch(), useLanguage()];
  const other = useAppSelector(state => paneOf(state.reader, otherSide(side)));
  const recent = useAppSelector(state => state.reader.recentPairs);
  const { data } = useQuery(
    ['suggestions', other.passage, other.translation, other.top],
    [],
    services => suggestionsFor(services, other),
  );
  const cite = (passage: Passage): string => formatPassage(passage, language);
  return (
    <View testID="suggestions">
      <Band>{t('compare.suggestions')}</Band>
      {data?.map(({ passage, translation, parallel }, index) => (
        <ListRow
          key={index}
          title={
            parallel
              ? cite(passage)
              : `${cite(passage)} · ${translationName(translation, language)}`
          }
          detail={parallel?.preview ?? t('compare.otherTranslation')}
          note={parallel && `↔ ${formatNumbers(parallel.here, language)}`}
          onPress={() => {
            const place = parallel ? { source: parallel.here } : { top: other.top };
            dispatch(reader.open({ side, passage, translation, ...place }));
            onDone();
          }}
        />
      ))}
      {recent.length > 0 && <Band>{t('compare.recent')}</Band>}
      {recent.map(([a, b], index) => (
        <ListRow
          key={index}
          title={`${cite(a)} ↔ ${cite(b)}`}
          onPress={() => {
            dispatch(reader.openPair([a, b]));
            onDone();
          }}
        />
      ))}
    </View>
  );
}
