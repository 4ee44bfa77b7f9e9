import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { indentPoint, movePointBy, outdentPoint } from '../../../domain/outline/arrange';
import type { NumberedPoint } from '../../../domain/outline/points';
import { scopePassage, type OutlineScope } from '../../../domain/outline/scope';
import {
  addPointAfter,
  addSubPoint,
  mergeWithPrevious,
  removePoint,
  splitPoint,
} from '../../../domain/outline/sections';
import { versesOf } from '../../../domain/bible/passage';
import { pointAt } from '../../../domain/outline/tree';
import type { IconName } from '../../blocks/Icon';
import { MenuSheet, type MenuItem } from '../../sheets/Sheet';
import type { Edit } from './useOutlineSession';

interface PointMenuProps {
  points: readonly NumberedPoint[];
  index: number;
  scope: OutlineScope;
  edit: (edit: Edit) => void;
  onClose: () => void;
}

export function PointMenu({ points, index, scope, edit, onClose }: PointMenuProps): ReactElement {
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
