import type { FlashListRef } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VerseKey } from '../../../domain/bible/verseKey';
import { movePoint, placesFor } from '../../../domain/outline/arrange';
import { fixNotice } from '../../../domain/outline/fixes';
import { findNotices } from '../../../domain/outline/notices';
import type { NumberedPoint } from '../../../domain/outline/points';
import { scopePassage } from '../../../domain/outline/scope';
import { nextHeading, selectPoint, typeHeading } from '../../../domain/outline/session';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { branchEnd } from '../../../domain/outline/tree';
import { headingProblem } from '../../../domain/outline/validation';
import { Action } from '../../blocks/Action';
import { Label } from '../../blocks/Label';
import { Band } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { useLanguage } from '../../messages/i18n';
import { describeLineProblem } from '../../messages/lineProblems';
import { layout, space } from '../../theme/tokens';
import { PointEditor, type PointHandlers } from './PointEditor';
import type { OutlineSession } from './useOutlineSession';

export interface PointListProps extends OutlineSession {
  points: readonly NumberedPoint[];
  hintFor: (verse: VerseKey) => string;
  /** After a refused Save, empty headings are pointed out too. */
  checking: boolean;
  onOpen: PointHandlers['open'];
}

export function PointList(props: PointListProps): ReactElement {
  const { points, session, update, edit, onOpen } = props;
  const { scope, selected } = session;
  const { t } = useTranslation();
  const language = useLanguage();
  const list = useRef<FlashListRef<NumberedPoint>>(null);
  const notices = useMemo(
    () => groupBy(findNotices(points, scopePassage(scope)), 'at'),
    [points, scope],
  );
  const handlers = useMemo<PointHandlers>(
    () => ({
      open: onOpen,
      select: id => update(now => selectPoint(now, id)),
      type: (id, heading) => update(now => typeHeading(now, id, heading)),
      next: () => update(nextHeading),
      drop: (id, distance) =>
        edit(now => {
          const index = now.findIndex(point => point.id === id);
          const topOf = (place: number): number => {
            const above = place > 0 ? list.current?.getLayout(place - 1) : undefined;
            return above ? above.y + above.height : 0;
          };
          const [top, bottom] = [topOf(index), topOf(branchEnd(now, index))];
          const nearest = minBy(placesFor(now, index), place =>
            Math.abs(topOf(place) - (place > index ? bottom : top) - distance),
          );
          return movePoint(now, index, nearest ?? index);
        }),
    }),
    [update, edit, onOpen],
  );

  const selectedIndex = points.findIndex(point => point.id === selected);
  const reveal = useCallback(() => {
    const row = list.current?.getLayout(selectedIndex);
    if (!row || !list.current) return;
    const top = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset();
    if (row.y >= top && row.y + row.height <= top + list.current.getWindowSize().height) return;
    void list.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex]);
  useEffect(reveal, [reveal, props.checking]);

  const noticesAt = (at: number): ReactElement[] | undefined =>
    notices[at]?.map((notice, index) => (
      <View
        key={index}
        style={[layout.row, layout.divided, { paddingLeft: 36 + notice.level * space.l }]}
      >
        <Label size="small" tone="quiet" style={layout.fill}>
          {t(`outlines.${notice.kind}`, { range: formatRange(notice.range, scope, language) })}
        </Label>
        <Action compact onPress={() => edit(now => fixNotice(now, notice))}>
          {t(`outlines.${notice.kind}Fix`)}
        </Action>
      </View>
    ));

  function renderPoint({
    item: point,
    index,
  }: {
    item: NumberedPoint;
    index: number;
  }): ReactElement {
    const problem = headingProblem(point.heading);
    const shown = problem && (props.checking || problem.code === 'longHeading');
    return (
      <View>
        {noticesAt(index)}
        <PointEditor
          key={point.id}
          id={point.id}
          level={point.level}
          heading={point.heading}
          label={point.label}
          range={formatRange(point, scope, language)}
          hint={props.hintFor(point.start)}
          problem={shown ? describeLineProblem(problem, language) : undefined}
          selected={point.id === selected}
          focused={point.id === selected && session.readingAt === undefined}
          handlers={handlers}
        />
      </View>
    );
  }
  return (
    <View style={layout.fill} onLayout={reveal}>
      <LongList
        ref={list}
        data={points}
        keyExtractor={point => String(point.id)}
        renderItem={renderPoint}
        onLoad={reveal}
        ListHeaderComponent={props.restored ? <Band>{t('common.draftRestored')}</Band> : null}
        ListFooterComponent={<View>{noticesAt(points.length)}</View>}
      />
    </View>
  );
}
