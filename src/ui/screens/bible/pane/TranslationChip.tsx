import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translationName } from '../../../../domain/bible/quotation';
import type { Side } from '../../../../domain/panes';
import { reader } from '../../../../state/reader/readerSlice';
import { useAvailable } from '../../../../state/reader/useReading';
import { useAppDispatch, useAppSelector } from '../../../../state/store';
import { PillButton } from '../../../blocks/PillButton';
import { useLanguage } from '../../../messages/i18n';

export function TranslationChip({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const [dispatch, language] = [useAppDispatch(), useLanguage()];
  const shown = useAvailable(useAppSelector(state => state.reader[side]?.translation ?? 'krv'));
  const name = translationName(shown, language);
  return (
    <PillButton
      text={name}
      aria-label={t('reader.switchTranslation', { name })}
      onPress={() =>
        dispatch(reader.translate({ side, translation: shown === 'krv' ? 'kjv' : 'krv' }))
      }
    />
  );
}
