import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPARED_VERSES, type Comparison } from '../../../../domain/compare/comparison';
import { useAppSelector } from '../../../../state/store';
import { Label } from '../../../blocks/Label';
import { ChipRow, ToggleChip } from '../../../blocks/ToggleChip';
import { color, space } from '../../../theme/tokens';

interface RelationNotesProps {
  comparison: Comparison;
  litWord: string | undefined;
  onLight: (word: string | undefined) => void;
}

/** The shared words, and the reason when what was asked for cannot be shown. */
export function RelationNotes({ comparison, litWord, onLight }: RelationNotesProps): ReactElement {
  const { t } = useTranslation();
  const { markDifferences, showSharedWords } = useAppSelector(state => state.settings);
  const { relation, sharedWords } = comparison;
  const noWords = showSharedWords && sharedWords.length === 0;
  const explains =
    relation !== 'parallel' && (markDifferences || noWords || relation === 'tooLong');
  return (
    <View>
      {(explains || noWords) && (
        <Label
          role="status"
          size="caption"
          style={{ paddingHorizontal: space.s, backgroundColor: color.tint }}
        >
          {t(`compare.${explains ? relation : 'noSharedWords'}`, { limit: MAX_COMPARED_VERSES })}
        </Label>
      )}
      {showSharedWords && !noWords && (
        <ChipRow>
          {sharedWords.map(({ word, uses }) => (
            <ToggleChip
              key={word}
              label={`${word} ${uses.a.length}·${uses.b.length}`}
              on={word === litWord}
              onPress={() => onLight(word === litWord ? undefined : word)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
