import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { indentPoint, movePointBy, outdentPoint } from '../../../domain/outline/arrange';
import { setRange, stepEdge, strandsSubPoint } from '../../../domain/outline/boundaries';
import type { NumberedPoint } from '../../../domain/outline/points';
import { scopePassage, type OutlineScope } from '../../../domain/outline/scope';
import {
  addPointAfter,
  addSubPoint,
  mergeWithPrevious,
  removePoint,
  splitPoint,
} from '../../../domain/outline/sections';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { versesOf } from '../../../domain/bible/passage';
import { pointAt } from '../../../domain/outline/tree';
import { parseRange } from '../../../domain/references/parseReference';
import { IconButton, type IconName } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { ReferenceField } from '../../blocks/ReferenceField';
import { useLanguage } from '../../messages/i18n';
import { Confirm } from '../../sheets/Confirm';
import { MenuSheet, type MenuItem } from '../../sheets/Sheet';
import { layout } from '../../theme/tokens';
import type { Edit } from './useOutlineSession';

interface PointSheetProps {
  points: readonly NumberedPoint[];
  index: number;
  scope: OutlineScope;
  edit: (edit: Edit) => void;
  onClose: () => void;
}

export function PointMenu({ points, index, scope, edit, onClose }: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const point = pointAt(points, index);
  const verses = versesOf(point);
  const middle = verses[Math.floor(verses.length / 2)] ?? point.start;
  // An edit that cannot be made hands back the same points.
  const item = (icon: IconName, title: string, change: Edit): MenuItem => ({
    icon,
    title,
    disabled: change(points) === points,
    onPress: () => edit(change),
  });
  const items = [
    item('subdirectory-arrow-right', t('outlines.addSubPoint'), now => addSubPoint(now, index)),
    item('plus', t('outlines.addAfter'), now => addPointAfter(now, index, scopePassage(scope))),
    item('format-indent-increase', t('outlines.indent'), now => indentPoint(now, index)),
    item('format-indent-decrease', t('outlines.outdent'), now => outdentPoint(now, index)),
    item('arrow-up', t('outlines.moveUp'), now => movePointBy(now, index, -1)),
    item('arrow-down', t('outlines.moveDown'), now => movePointBy(now, index, 1)),
    item('content-cut', t('outlines.split'), now =>
      verses.length > 1 ? splitPoint(now, index, middle) : now,
    ),
    item('call-merge', t('outlines.merge'), now => mergeWithPrevious(now, index)),
    item('trash-can-outline', t('common.delete'), now => removePoint(now, index)),
  ];
  return (
    <MenuSheet title={`${points[index]?.label} ${point.heading}`} items={items} onClose={onClose} />
  );
}

export function RangeDialog({
  points,
  index,
  scope,
  edit,
  onClose,
}: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const point = pointAt(points, index);
  const range = formatRange(point, scope, useLanguage());
  const units = scope.chapter === null ? (['chapter', 'verse'] as const) : (['verse'] as const);
  const steps = (['start', 'end'] as const).flatMap(edge =>
    units.map(unit => {
      const name = t(`outlines.${edge}_${unit}`);
      const button = (step: 1 | -1): ReactElement => (
        <IconButton
          icon={step === 1 ? 'plus' : 'minus'}
          label={`${name} ${step === 1 ? '+1' : '−1'}`}
          onPress={() =>
            edit(now => stepEdge(now, index, scopePassage(scope), { edge, step, unit }))
          }
        />
      );
      return (
        <View key={name} style={layout.row}>
          <Label style={layout.fill}>{name}</Label>
          {button(-1)}
          {button(1)}
        </View>
      );
    }),
  );
  return (
    <Confirm question={`${point.heading} ${range}`} onCancel={onClose}>
      <ReferenceField
        key={range}
        label={t('outlines.range')}
        action={t('outlines.apply')}
        defaultValue={range}
        parse={text => parseRange(text, scope)}
        onPassage={passage => {
          if (strandsSubPoint(points, index, passage)) return t('outlines.strandsSubPoint');
          edit(now => setRange(now, index, passage));
          return void onClose();
        }}
      />
      <View>{steps}</View>
    </Confirm>
  );
}
