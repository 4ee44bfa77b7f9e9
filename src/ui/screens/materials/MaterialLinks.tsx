import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import type { Passage } from '../../../domain/bible/passage';
import { addLink, removeLinks, useLinks } from '../../../state/materials';
import { useServices } from '../../../state/services';
import { IconButton } from '../../blocks/Icon';
import { EmptyState, ListRow, RowWithActions } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { ReferenceField } from '../../blocks/ReferenceField';
import { attempt } from '../../blocks/toasts';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';
import { ConfirmDelete } from '../../sheets/Confirm';
import { space } from '../../theme/tokens';

export function MaterialLinks({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [language, openPassage, { library }] = [useLanguage(), useOpenPassage(), useServices()];
  const linked = useLinks(id);
  const [added, setAdded] = useState(0);
  const [removing, setRemoving] = useState<{ name: string; links: { id: string }[] }>();
  function add(wanted: Passage): string | undefined {
    const same = ({ start, end }: Passage): boolean => start === wanted.start && end === wanted.end;
    if (linked?.some(({ passage }) => same(passage))) return t('materials.alreadyLinked');
    void attempt(addLink(library, id, wanted), t('common.saved')).then(
      done => done && setAdded(added + 1),
    );
    return undefined;
  }
  return (
    <>
      <View style={{ padding: space.m }}>
        <ReferenceField
          key={added}
          autoFocus={added > 0}
          action={t('library.addVerse')}
          onPassage={add}
        />
      </View>
      {linked?.length === 0 && <EmptyState text={t('materials.noLinks')} />}
      <LongList
        data={linked}
        renderItem={({ item: { passage, links } }) => {
          const name = formatPassage(passage, language);
          const total = links.filter(link => link.source === 'auto').length;
          const label = t('library.removeVerse', { name });
          return (
            <RowWithActions
              actions={
                <IconButton
                  icon="close"
                  label={label}
                  onPress={() => setRemoving({ name, links })}
                />
              }
            >
              <ListRow
                title={name}
                note={total > 0 ? t('materials.mentions', { total }) : t('materials.manualLink')}
                onPress={() => openPassage(passage)}
              />
            </RowWithActions>
          );
        }}
      />
      {removing && (
        <ConfirmDelete
          question={t('materials.unlinkQuestion', { name: removing.name })}
          remove={() => removeLinks(library, removing.links)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
