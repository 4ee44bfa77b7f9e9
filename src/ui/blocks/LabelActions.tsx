import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LENGTH_LIMITS } from '../../domain/text';
import { namesake, renameOrMerge, useLabels } from '../../state/notes';
import { useServices } from '../../state/services';
import { NameActions } from './NameActions';

/** Renames, merges or deletes a tag or a folder. Its notes always stay. */
export function LabelActions({ kind, id }: { kind: 'tag' | 'folder'; id: string }): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices();
  const labels = useLabels(kind) ?? [];
  return (
    <NameActions
      name={labels.find(label => label.id === id)?.name ?? ''}
      limit={LENGTH_LIMITS[`${kind}Name`]}
      isTaken={name => namesake(labels, id, name) !== undefined}
      // Editors separate tags by commas, so a tag's name holds none.
      rename={name =>
        renameOrMerge(
          library,
          kind,
          id,
          kind === 'tag' ? name.replace(/\s*[,，、]\s*/g, ' ') : name,
        )
      }
      remove={() => library.write([{ kind, id, deleted: true }])}
      removeQuestion={t('library.deleteLabelQuestion')}
    />
  );
}
