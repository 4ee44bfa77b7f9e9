import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNarrow, formatPassage, formatShort } from '../../../../domain/bible/citation';
import type { Side } from '../../../../domain/panes';
import { paneOf, reader } from '../../../../state/reader/readerSlice';
import { useAppDispatch, useAppSelector } from '../../../../state/store';
import { IconButton } from '../../../blocks/Icon';
import { Label } from '../../../blocks/Label';
import { markCurrent } from '../../../blocks/markCurrent';
import { useLanguage } from '../../../messages/i18n';
import { color, layout } from '../../../theme/tokens';
import { PaneMenuButton } from '../pane/PaneMenuButton';
import { PickerButton } from '../pane/PickerButton';
import { TranslationChip } from '../pane/TranslationChip';
import { TurnButton } from '../pane/TurnButton';

/** From this width on, a header has room for all its buttons. */
const ROOMY = 490;
/** Under this one, the citation needs the room of Back, which is in the menu too. */
const TIGHT = 350;

/** One slim header a pane, while comparing. */
export const PaneHeader = memo(function PaneHeader({
  side,
  width,
}: {
  side: Side;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const [dispatch, language] = [useAppDispatch(), useLanguage()];
  const [roomy, tight] = [width >= ROOMY, width < TIGHT];
  const passage = useAppSelector(state => paneOf(state.reader, side).passage);
  const active = useAppSelector(state => state.reader.active === side);
  const canGoBack = useAppSelector(state => Boolean(state.reader[side]?.back.length));
  const tour = useAppSelector(({ reader: { tour } }) => (tour?.side === side ? tour : null));
  const tourStep = (step: 1 | -1): ReactElement | null =>
    tour && (
      <IconButton
        icon={step === 1 ? 'chevron-right' : 'chevron-left'}
        label={t(step === 1 ? 'compare.nextReference' : 'compare.previousReference')}
        disabled={!tour.stops[tour.index + step]}
        onPress={() => dispatch(reader.tour({ ...tour, index: tour.index + step }))}
      />
    );
  return (
    <View
      testID={`header-${side}`}
      {...markCurrent(active)}
      style={[styles.header, active && styles.active]}
    >
      <PickerButton
        slim
        side={side}
        step="book"
        text={(roomy ? formatPassage : tight ? formatShort : formatNarrow)(passage, language)}
      />
      <View style={layout.fill} />
      {tourStep(-1)}
      {tour && <Label size="small">{`${tour.index + 1} / ${tour.stops.length}`}</Label>}
      {tourStep(1)}
      {!tour && roomy && <TurnButton side={side} step={-1} />}
      {!tour && roomy && <TurnButton side={side} step={1} />}
      {(!tour || roomy) && <TranslationChip side={side} />}
      {!tour && !tight && canGoBack && (
        <IconButton
          icon="arrow-u-left-top"
          label={t('reader.back')}
          onPress={() => dispatch(reader.travel({ side, way: 'back' }))}
        />
      )}
      <PaneMenuButton side={side} />
      <IconButton
        icon="close"
        label={t('compare.close')}
        onPress={() => dispatch(reader.close({ side }))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { ...layout.row, ...layout.divided, height: 44 },
  active: { borderBottomWidth: 3, borderBottomColor: color.primary },
});
