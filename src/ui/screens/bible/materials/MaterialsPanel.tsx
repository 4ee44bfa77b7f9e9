import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatPassage } from '../../../../domain/bible/citation';
import { chapterPassage } from '../../../../domain/bible/passage';
import { chapterStart } from '../../../../domain/bible/verseKey';
import { useMaterial, type Mention } from '../../../../state/materials';
import { setPanel } from '../../../../state/materialsPanel';
import { paneOf } from '../../../../state/reader/readerSlice';
import { useAppDispatch, useAppSelector } from '../../../../state/store';
import { IconButton } from '../../../blocks/Icon';
import { Label } from '../../../blocks/Label';
import { MaterialText } from '../../../blocks/MaterialText';
import { useLanguage } from '../../../messages/i18n';
import { useOpenPassage, useRoutes } from '../../../routes/params';
import { Sheet } from '../../../sheets/Sheet';
import { color, layout, space } from '../../../theme/tokens';
import { MentionList } from './MentionList';

function Header(props: { title: string; before?: ReactNode; after?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={[layout.row, layout.divided, !props.before && { paddingLeft: space.l }]}>
      {props.before}
      <Label role="heading" bold numberOfLines={1} style={layout.fill}>
        {props.title}
      </Label>
      {props.after}
      <IconButton
        icon="close"
        label={t('materials.closePanel')}
        onPress={() => dispatch(setPanel({ listing: false }))}
      />
    </View>
  );
}

function Document({ id, offset }: { id: string; offset?: number }): ReactElement {
  const { t } = useTranslation();
  const [dispatch, routes, material] = [useAppDispatch(), useRoutes(), useMaterial(id)];
  const at = offset === undefined ? undefined : { start: offset };
  useEffect(() => {
    if (material === null) dispatch(setPanel({ listing: false }));
  }, [material, dispatch]);
  return (
    <>
      <Header
        title={material?.title ?? ''}
        before={
          <IconButton
            icon="chevron-left"
            label={t('materials.backToList')}
            onPress={() => dispatch(setPanel({ listing: true }))}
          />
        }
        after={
          <IconButton
            icon="open-in-new"
            size={20}
            label={t('materials.openDetail')}
            onPress={() => routes.navigate('Material', { id, at })}
          />
        }
      />
      <MaterialText id={id} at={at} />
    </>
  );
}

/** Beside the text on a wide screen. On a phone the list is a sheet, and a document lies below. */
export function MaterialsPanel({ wide }: { wide: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [dispatch, language, openPassage] = [useAppDispatch(), useLanguage(), useOpenPassage()];
  const { listing, shown } = useAppSelector(state => state.materialsPanel);
  const top = useAppSelector(({ reader }) => chapterStart(paneOf(reader, reader.active).top));
  if (!listing && !shown) return null;
  const chapter = chapterPassage(top);
  const title = t('materials.ofChapter', { name: formatPassage(chapter, language) });
  function open({ materialId: id, offset, passage }: Mention): void {
    dispatch(setPanel({ listing: false, shown: { id, offset } }));
    if (!passage.wholeChapters) openPassage(passage);
  }
  const list = <MentionList chapter={chapter} onOpen={open} />;
  if (!shown && !wide) {
    return (
      <Sheet title={title} onClose={() => dispatch(setPanel({ listing: false }))}>
        {list}
      </Sheet>
    );
  }
  return (
    <View testID="materials-panel" style={wide ? styles.beside : styles.below}>
      {shown ? (
        <Document key={shown.id} {...shown} />
      ) : (
        <>
          <Header title={title} />
          <ScrollView>{list}</ScrollView>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { width: '36%', borderLeftWidth: 1, borderColor: color.accent },
  below: { height: '45%', borderTopWidth: 2, borderColor: color.accent },
});
