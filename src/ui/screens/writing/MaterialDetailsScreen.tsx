import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { cleanText, LENGTH_LIMITS } from '../../../domain/text';
import { saveFiled, useFiled } from '../../../state/notes';
import { useServices } from '../../../state/services';
import { emptyProblem, FormField, lengthProblem } from '../../blocks/FormField';
import type { ScreenProps } from '../../routes/params';
import { filingProblems, TagsField } from './FilingFields';
import { Form } from './Form';

const schema = z.object({ title: z.string(), tags: z.string() });

export function MaterialDetailsScreen({
  route: { params },
}: ScreenProps<'MaterialDetails'>): ReactElement | null {
  const { id } = params;
  const { t } = useTranslation();
  const [{ library }, stored] = [useServices(), useFiled('material', id)];
  if (!stored) return null;
  return (
    <Form
      title={t('materials.edit')}
      draftName={`material/${id}`}
      schema={schema}
      partOfRecord
      record={stored.item && { kind: 'material', ...stored.item }}
      saved={{ title: stored.item?.title ?? '', tags: stored.filing.tags }}
      problems={({ title, tags }) => ({
        [t('library.title')]: emptyProblem(title) || lengthProblem(title, LENGTH_LIMITS.title),
        ...filingProblems({ tags }),
      })}
      save={({ title, tags }) =>
        saveFiled(library, { tags }, ({ tagIds }) => ({
          kind: 'material',
          id,
          patch: { title: cleanText(title), tagIds },
        }))
      }
    >
      {(value, change) => (
        <>
          <FormField
            label={t('library.title')}
            text={value.title}
            limit={LENGTH_LIMITS.title}
            problem={emptyProblem(value.title)}
            onChange={title => change({ title })}
          />
          <TagsField text={value.tags} onChange={tags => change({ tags })} />
        </>
      )}
    </Form>
  );
}
