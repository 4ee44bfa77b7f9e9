import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Action } from '../Action';
import type { VerseKey } from '../../../domain/bible/verseKey';
import { sectionsInChapter } from '../../../domain/outline/headings';
import { chapterScope } from '../../../domain/outline/scope';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { changeSettings } from '../../../state/settings';
import { useAppDispatch, useSetting } from '../../../state/store';
import { useLanguage } from '../../messages/i18n';
import { useRoutes } from '../../routes/params';
import { color, layout, space } from '../../theme/tokens';
import { IconButton } from '../Icon';
import { Breadcrumb } from './Breadcrumb';
import { PointRow } from './PointRow';
import type { OutlinedChapter } from './props';
import { useTextScale } from './ScaledLabel';
import { SectionButton } from './SectionButton';

const COMPACT_ROWS = 5;

interface OutlineCardProps extends OutlinedChapter {
  onGoTo: (verse: VerseKey) => void;
}

export const OutlineCard = memo(function OutlineCard(props: OutlineCardProps): ReactElement {
  const { chapter, chapterItems, bookItems, side, links, onGoTo } = props;
  const { t } = useTranslation();
  const [language, routes, dispatch] = [useLanguage(), useRoutes(), useAppDispatch()];
  const collapsed = useSetting('collapseOutline');
  const [expandedIn, setExpandedIn] = useState<VerseKey>();
  const scale = useTextScale();
  const scope = chapterScope(chapter);
  const points = sectionsInChapter(chapterItems, 'chapter', chapter, language);
  const sections = sectionsInChapter(bookItems, 'book', chapter, language);
  const compact = points.length > COMPACT_ROWS && expandedIn !== chapter;
  const shown = compact ? points.filter(point => point.level === 0).slice(0, COMPACT_ROWS) : points;
  const edit = (): void => routes.navigate('OutlineEditor', { scope });

  return (
    <View style={[layout.column, { padding: space.s }]}>
      <View testID="outline-card" style={styles.card}>
        <View style={layout.row}>
          <Breadcrumb chapter={chapter} sections={sections} collapsed={collapsed} scale={scale} />
          {points.length === 0 ? (
            <Action icon="pencil-outline" onPress={edit}>
              {t('outlines.write')}
            </Action>
          ) : (
            <>
              <IconButton
                icon="pencil-outline"
                tone="primary"
                label={t('outlines.edit')}
                onPress={edit}
              />
              <IconButton
                icon={collapsed ? 'chevron-down' : 'chevron-up'}
                tone="primary"
                label={t(collapsed ? 'outlines.expand' : 'outlines.collapse')}
                onPress={() => dispatch(changeSettings({ collapseOutline: !collapsed }))}
              />
            </>
          )}
        </View>
        {!collapsed &&
          shown.map(point => (
            <PointRow
              key={point.id}
              point={point}
              scale={scale}
              range={formatRange(point, scope, language)}
              onPress={() => onGoTo(point.start)}
            >
              <SectionButton section={point} side={side} links={links} />
            </PointRow>
          ))}
        {!collapsed && compact && (
          <Action onPress={() => setExpandedIn(chapter)}>
            {t('outlines.showAll', { total: points.length })}
          </Action>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { backgroundColor: color.tint, borderRadius: space.m },
});
