import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { EmptyState, ListRow } from '../../blocks/lists';

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data } = useQuery(['materials'], ['material'], ({ library }) =>
    library.select('material', 'ORDER BY updatedAt DESC'),
  );
  return (
    <Screen tab title={t('common.Materials')}>
      {data?.length === 0 && <EmptyState text={t('library.noMaterials')} />}
      <FlashList
        data={data}
        renderItem={({ item }) => <ListRow title={item.title} detail={item.fileName} />}
      />
    </Screen>
  );
}
