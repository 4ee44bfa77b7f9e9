import i18next from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { foldName, folderNames, spellPath, tagNames } from '../../../domain/labels';
import { LENGTH_LIMITS } from '../../../domain/text';
import { useTags, type Filing } from '../../../state/notes';
import { FormField, lengthProblem } from '../../blocks/FormField';
import { IconButton } from '../../blocks/Icon';
import { TagChips } from '../../blocks/TagChips';
import { FolderSheet } from '../../sheets/FolderSheet';
import type { Problems } from './Form';

export const filing = z.object({ folder: z.string(), tags: z.string() });

const firstProblem = (names: string[], limit: number): string | undefined =>
  names.map(name => lengthProblem(name, limit)).find(Boolean);
const tagProblem = (tags: string) => firstProblem(tagNames(tags), LENGTH_LIMITS.tagName);
const folderProblem = (path: string) => firstProblem(folderNames(path), LENGTH_LIMITS.folderName);

export const filingProblems = ({ folder = '', tags = '' }: Partial<Filing>): Problems => ({
  [i18next.t('library.folder')]: folderProblem(folder),
  [i18next.t('common.Tags')]: tagProblem(tags),
});

interface FieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function TagsField({ text, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const typed = tagNames(text, useTags()).map(foldName);
  return (
    <View>
      <FormField
        label={t('library.tags')}
        text={text}
        problem={tagProblem(text)}
        onChange={onChange}
      />
      <TagChips among={tag => typed.includes(foldName(tag.name))} />
    </View>
  );
}

export function FolderField({ text, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [choices, setChoices] = useState(0);
  const label = t('library.chooseFolder');
  return (
    <>
      <FormField
        key={choices}
        label={t('library.folder')}
        text={text}
        problem={folderProblem(text)}
        onChange={onChange}
        beside={
          <IconButton icon="folder-outline" label={label} onPress={() => setChoosing(true)} />
        }
      />
      {choosing && (
        <FolderSheet
          onChoose={folder => (onChange(folder ? spellPath(folder) : ''), setChoices(choices + 1))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
