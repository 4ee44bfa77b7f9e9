import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { saveOriginal } from '../../../platform/files';
import { OriginalView } from '../../../platform/OriginalView';
import {
  deleteMaterial,
  EXTRACTION_PROBLEMS,
  readMaterialText,
  useLinks,
  useMaterial,
} from '../../../state/materials';
import { useServices } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { ViewTabs } from '../../bars/ViewTabs';
import { Action, Problem } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { EmptyState } from '../../blocks/lists';
import { MaterialText } from '../../blocks/MaterialText';
import { TagChips } from '../../blocks/TagChips';
import { attempt, copy, describeFailure } from '../../blocks/toasts';
import { useLeaveWhen, useRoutes, type ScreenProps } from '../../routes/params';
import { ConfirmDelete } from '../../sheets/Confirm';
import { MenuSheet } from '../../sheets/Sheet';
import { layout, space } from '../../theme/tokens';
import { ExtractionStatus } from './ExtractionStatus';
import { MaterialLinks } from './MaterialLinks';

type MaterialView = 'text' | 'original' | 'links';

export function MaterialScreen({
  route: { params },
}: ScreenProps<'Material'>): ReactElement | null {
  const { id } = params;
  const { t } = useTranslation();
  const [routes, { library, importer }] = [useRoutes(), useServices()];
  const [material, links] = [useMaterial(id), useLinks(id)];
  const [view, setView] = useState<MaterialView>('text');
  const [overlay, setOverlay] = useState<'menu' | 'delete'>();
  const [unshown, setUnshown] = useState<(typeof EXTRACTION_PROBLEMS)[number]>();
  const close = (): void => setOverlay(undefined);
  useLeaveWhen(material === null);
  if (!material) return null;
  const { title, fileType, fileName, localPath, extractStatus, extractError } = material;
  const problem = EXTRACTION_PROBLEMS.find(known => known === extractError);
  const retry = localPath !== undefined && (
    <Action mode="outlined" onPress={() => void attempt(importer.retry(id))}>
      {t('materials.retry')}
    </Action>
  );
  const views = {
    text: t('materials.text'),
    // An HWP file's original is its text.
    ...(fileType !== 'hwp' && { original: t('materials.original') }),
    links: `${t('materials.links')} ${links?.length ?? ''}`,
  } as Record<MaterialView, string>;

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="dots-vertical"
          label={t('library.menuOf', { name: title })}
          onPress={() => setOverlay('menu')}
        />
      }
    >
      <View style={{ paddingHorizontal: space.l, paddingTop: space.s, gap: space.xs }}>
        <Label size="caption" tone="quiet" numberOfLines={2}>
          <ExtractionStatus {...material} /> · {fileName}
        </Label>
        {localPath === undefined && (
          <Label size="caption" tone="quiet">
            {t('materials.elsewhere')}
          </Label>
        )}
        {extractStatus === 'failed' && (
          <View style={layout.wrap}>
            <Problem text={problem ? t(`materials.${problem}`) : describeFailure(extractError)} />
            {retry}
          </View>
        )}
        <TagChips among={tag => tag.members.some(member => material.tagIds.includes(member))} />
      </View>
      <ViewTabs views={views} shown={view} onShow={setView} />
      {view === 'text' && (
        <MaterialText
          id={id}
          at={params.at}
          empty={
            extractStatus === 'done' ? (
              <EmptyState text={t('materials.noText')}>{retry}</EmptyState>
            ) : null
          }
        />
      )}
      {view === 'original' &&
        fileType !== 'hwp' &&
        (localPath === undefined || unshown ? (
          <EmptyState text={t(`materials.${unshown ?? 'elsewhere'}`)} />
        ) : (
          <OriginalView
            localPath={localPath}
            fileType={fileType}
            label={fileName}
            onProblem={setUnshown}
          />
        ))}
      {view === 'links' && <MaterialLinks id={id} />}
      {overlay === 'menu' && (
        <MenuSheet
          title={title}
          onClose={close}
          items={[
            {
              icon: 'pencil-outline',
              title: t('materials.edit'),
              onPress: () => routes.navigate('MaterialDetails', { id }),
            },
            {
              icon: 'content-copy',
              title: t('materials.copyText'),
              onPress: () => void attempt(readMaterialText(library, id).then(copy)),
            },
            {
              icon: 'download-outline',
              title: t('materials.saveOriginal'),
              disabled: localPath === undefined,
              onPress: () => void attempt(saveOriginal(localPath ?? '', fileName)),
            },
            {
              icon: 'trash-can-outline',
              title: t('common.delete'),
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDelete
          question={t('materials.deleteQuestion')}
          remove={() => deleteMaterial(library, id)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
