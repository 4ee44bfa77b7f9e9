import i18next from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import { containsVerse, verseRuns, versesOf } from '../../../domain/bible/passage';
import type { VerseKey } from '../../../domain/bible/verseKey';
import type { Language } from '../../../domain/language';
import { parseReference } from '../../../domain/references/parseReference';
import { Problem } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { ReferenceField } from '../../blocks/ReferenceField';
import { useLanguage } from '../../messages/i18n';
import { describeReferenceProblem } from '../../messages/referenceProblems';
import { space } from '../../theme/tokens';
import { QuotedPassage } from './QuotedPassage';

interface Links {
  verses: VerseKey[];
  /** Typed but not added yet. Saving links it too. */
  reference: string;
}

export function allLinked({ verses, reference }: Links): VerseKey[] {
  const { passage } = parseReference(reference);
  return passage ? [...verses, ...versesOf(passage)] : verses;
}

export function linkProblem({ verses, reference }: Links, language: Language): string | undefined {
  if (!reference.trim()) return verses.length > 0 ? undefined : i18next.t('library.needsVerse');
  const { problem } = parseReference(reference);
  return problem && describeReferenceProblem(problem, language);
}

export function LinkedVerses(props: {
  links: Links;
  onChange: (part: Partial<Links>) => void;
}): ReactElement {
  const { links, onChange } = props;
  const { verses } = links;
  const { t } = useTranslation();
  const language = useLanguage();
  const [added, setAdded] = useState(0);
  return (
    <View style={{ gap: space.xs }}>
      <Label size="small" tone="quiet">
        {t('materials.links')}
      </Label>
      {verseRuns(verses).map(run => (
        <QuotedPassage
          key={run.start}
          passage={run}
          action={
            <IconButton
              icon="close"
              size={18}
              label={t('library.removeVerse', { name: formatPassage(run, language) })}
              onPress={() => onChange({ verses: verses.filter(key => !containsVerse(run, key)) })}
            />
          }
        />
      ))}
      <Problem text={verses.length === 0 && t('library.needsVerse')} />
      <ReferenceField
        key={added}
        autoFocus={added > 0}
        action={t('library.addVerse')}
        defaultValue={links.reference}
        onType={reference => onChange({ reference })}
        onPassage={passage => {
          onChange({ verses: [...verses, ...versesOf(passage)], reference: '' });
          return void setAdded(added + 1);
        }}
      />
    </View>
  );
}
