import { useIsFocused } from '@react-navigation/native';
import i18next from 'i18next';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  onFilesDropped,
  openSystemSettings,
  PICK_SOURCES,
  pickFiles,
} from '../../../platform/pickers';
import {
  ExtractionError,
  PickRefusedError,
  type PickedFile,
  type PickSource,
} from '../../../state/materials';
import { useServices } from '../../../state/services';
import { Label } from '../../blocks/Label';
import { describeFailure, notify } from '../../blocks/toasts';
import { Confirm } from '../../sheets/Confirm';
import { MenuSheet } from '../../sheets/Sheet';

const SOURCE_ICONS = {
  file: 'file-outline',
  photo: 'image-outline',
  camera: 'camera-outline',
} as const;

type Overlay = 'sources' | PickRefusedError['reason'] | { refused: string[] };

/** Takes files from a picker or a drop, and says why any was refused. */
export function useImport(): { start: () => void; overlay: ReactElement | null } {
  const { t } = useTranslation();
  const [{ importer }, focused] = [useServices(), useIsFocused()];
  const [overlay, setOverlay] = useState<Overlay>();
  const close = (): void => setOverlay(undefined);

  const take = useCallback(
    async (files: PickedFile[]) => {
      const refused: string[] = [];
      for (const file of files) {
        await importer.add(file).catch((error: unknown) => {
          const known = error instanceof ExtractionError;
          const cause = known ? i18next.t(`materials.${error.problem}`) : describeFailure(error);
          refused.push(`${file.name}\n${cause}`);
        });
      }
      if (refused.length > 0) setOverlay({ refused });
      else if (files.length > 0) notify(i18next.t('materials.imported', { total: files.length }));
    },
    [importer],
  );
  useEffect(() => (focused ? onFilesDropped(take) : undefined), [focused, take]);

  const pick = (source: PickSource): void =>
    void pickFiles(source).then(take, (error: unknown) =>
      error instanceof PickRefusedError ? setOverlay(error.reason) : notify(describeFailure(error)),
    );

  function render(): ReactElement | null {
    if (!overlay) return null;
    if (overlay === 'sources') {
      const items = PICK_SOURCES.map(source => ({
        icon: SOURCE_ICONS[source],
        title: t(`materials.from_${source}`),
        onPress: () => pick(source),
      }));
      return <MenuSheet title={t('materials.import')} items={items} onClose={close} />;
    }
    if (typeof overlay === 'string') {
      return (
        <Confirm
          question={t(`materials.${overlay}`)}
          action={overlay === 'permission' ? t('materials.openSettings') : undefined}
          onConfirm={() => (close(), openSystemSettings())}
          onCancel={close}
        />
      );
    }
    return (
      <Confirm question={t('materials.notImported')} onCancel={close}>
        <ScrollView style={{ maxHeight: 280 }}>
          <Label size="small">{overlay.refused.join('\n\n')}</Label>
        </ScrollView>
      </Confirm>
    );
  }
  return {
    start: () => (PICK_SOURCES.length > 1 ? setOverlay('sources') : pick('file')),
    overlay: render(),
  };
}
