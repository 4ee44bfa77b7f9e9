import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPassage } from '../../../../domain/bible/citation';
import type { Passage } from '../../../../domain/bible/passage';
import { useMentions, type Mention } from '../../../../state/materials';
import { Action } from '../../../blocks/Action';
import { Band, EmptyState, ListRow } from '../../../blocks/lists';
import { useLanguage } from '../../../messages/i18n';

/** The documents that touch a chapter, each with the sentences that mention it. */
export function MentionList(props: {
  chapter: Passage;
  onOpen: (mention: Mention) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [language, { rows, showMore }] = [useLanguage(), useMentions(props.chapter)];
  return (
    <>
      {rows?.length === 0 && <EmptyState text={t('materials.noneHere')} />}
      {rows?.map((mention, index) => (
        <Fragment key={mention.id}>
          {mention.materialId !== rows[index - 1]?.materialId && <Band>{mention.title}</Band>}
          <ListRow
            testID="mention"
            title={formatPassage(mention.passage, language)}
            detail={mention.offset === undefined ? t('materials.manualLink') : mention.sentence}
            detailLines={6}
            onPress={() => props.onOpen(mention)}
          />
        </Fragment>
      ))}
      {showMore && <Action onPress={showMore}>{t('library.showMore')}</Action>}
    </>
  );
}
