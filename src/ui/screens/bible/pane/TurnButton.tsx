import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { chapterBeside, type Side } from '../../../../domain/panes';
import { paneOf, reader } from '../../../../state/reader/readerSlice';
import { useAppDispatch, useAppSelector } from '../../../../state/store';
import { IconButton } from '../../../blocks/Icon';
import { color, space } from '../../../theme/tokens';

interface TurnButtonProps {
  side: Side;
  step: 1 | -1;
  /** In a bottom corner, over the text. */
  floating?: boolean;
}

export const TurnButton = memo(function TurnButton({
  side,
  step,
  floating,
}: TurnButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const atEnd = useAppSelector(state => !chapterBeside(paneOf(state.reader, side).passage, step));
  return (
    <IconButton
      icon={step === 1 ? 'menu-right' : 'menu-left'}
      size={36}
      tone="primary"
      label={t(step === 1 ? 'reader.next' : 'reader.previous')}
      disabled={atEnd}
      style={floating && [styles.floating, { [step === 1 ? 'right' : 'left']: space.s }]}
      onPress={() => dispatch(reader.turn({ side, step }))}
    />
  );
});

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: space.s,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: color.band,
    backgroundColor: color.page,
  },
});
