import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Typed } from '../../../state/useSearch';
import { TextField } from '../../blocks/TextField';
import { layout } from '../../theme/tokens';

export function QueryField({ onType }: { onType: (typed: Typed) => void }): ReactElement {
  const { t } = useTranslation();
  const query = useRef('');
  const finish = (): void => onType({ query: query.current, composing: false });
  // A phone does not tell of composition, so there a word is finished only when the field is left.
  function change({ text, isComposing = true }: { text: string; isComposing?: boolean }): void {
    query.current = text;
    onType({ query: text, composing: isComposing });
  }
  return (
    <TextField
      pill
      label={t('library.search')}
      placeholder={t('library.search')}
      returnKeyType="search"
      style={layout.fill}
      onChange={event => change(event.nativeEvent)}
      onSubmitEditing={finish}
      onBlur={finish}
    />
  );
}
