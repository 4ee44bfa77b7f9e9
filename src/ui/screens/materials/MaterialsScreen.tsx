import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaterials, type ListedMaterial } from '../../../state/materials';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { EmptyState, ListRow } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { useRoutes } from '../../routes/params';
import { ExtractionStatus } from './ExtractionStatus';
import { useImport } from './useImport';

const TYPE_ICONS = {
  hwp: 'file-document-outline',
  pdf: 'file-pdf-box',
  image: 'file-image-outline',
} as const;

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation();
  const [routes, { rows, showMore }, { start, overlay }] = [
    useRoutes(),
    useMaterials(),
    useImport(),
  ];
  const renderMaterial = ({ item }: { item: ListedMaterial }): ReactElement => (
    <ListRow
      testID="material"
      icon={item.extractStatus === 'failed' ? 'alert-circle-outline' : TYPE_ICONS[item.fileType]}
      title={item.title}
      detail={
        <>
          {t(`materials.type_${item.fileType}`)} · <ExtractionStatus {...item} /> ·{' '}
          {t('materials.linkCount', { total: item.links })}
        </>
      }
      onPress={() => routes.navigate('Material', { id: item.id })}
    />
  );
  return (
    <Screen
      tab
      title={t('common.Materials')}
      actions={
        <Action mode="contained" onPress={start}>
          {t('materials.import')}
        </Action>
      }
    >
      {rows?.length === 0 && <EmptyState text={t('materials.none')} />}
      <LongList data={rows} renderItem={renderMaterial} onEndReached={showMore} />
      {overlay}
    </Screen>
  );
}
