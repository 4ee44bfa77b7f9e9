import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LENGTH_LIMITS } from '../../../domain/text';
import { tagNames, type Filing } from '../../../state/notes';
import { FormField, lengthProblem } from '../../blocks/FormField';

export const filedText = z.object({ body: z.string(), folder: z.string(), tags: z.string() });

const tagProblem = (tags: string): string | undefined =>
  tagNames(tags)
    .map(name => lengthProblem(name, LENGTH_LIMITS.tagName))
    .find(Boolean);

export const isValidFiling = ({ folder, tags }: Filing): boolean =>
  !lengthProblem(folder, LENGTH_LIMITS.folderName) && !tagProblem(tags);

export function FilingFields(props: {
  value: Filing;
  onChange: (part: Partial<Filing>) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { folder, tags } = props.value;
  return (
    <>
      <FormField
        label={t('library.folder')}
        text={folder}
        limit={LENGTH_LIMITS.folderName}
        onChange={text => props.onChange({ folder: text })}
      />
      <FormField
        label={t('library.tags')}
        text={tags}
        problem={tagProblem(tags)}
        onChange={text => props.onChange({ tags: text })}
      />
    </>
  );
}
