import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bookName, formatPassage } from '../../../domain/bible/citation';
import { chapterPassage, type VerseRange } from '../../../domain/bible/passage';
import { bookOf, type VerseKey } from '../../../domain/bible/verseKey';
import { innermost } from '../../../domain/outline/headings';
import type { Points } from '../../../domain/outline/points';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { useLanguage } from '../../messages/i18n';
import { useRoutes } from '../../routes/params';
import { layout, space } from '../../theme/tokens';
import { Tap } from '../Tap';
import { ScaledLabel } from './ScaledLabel';

interface BreadcrumbProps {
  chapter: VerseKey;
  /** The book's sections that touch the chapter. */
  sections: Points;
  collapsed: boolean;
  scale: number;
}

const pathThrough = (sections: Points): string =>
  sections
    .map(
      ({ level, heading }, at) =>
        ` ${level > (sections[at - 1]?.level ?? -1) ? '›' : '·'} ${heading}`,
    )
    .join('');

/** Where a chapter stands in its book, in two lines at most. It opens the book's page. */
export function Breadcrumb({ chapter, sections, collapsed, scale }: BreadcrumbProps): ReactElement {
  const { t } = useTranslation();
  const [language, routes, book] = [useLanguage(), useRoutes(), bookOf(chapter)];
  const name = bookName(book, language);
  const rangeOf = (range: VerseRange): string =>
    formatRange(range, { book, chapter: null }, language);
  const inner = innermost(sections);
  const outer = sections.filter(section => !inner.includes(section));
  const type = { size: 'small', tone: 'primary', scale } as const;
  const place = inner.map(section => `${section.heading}, ${rangeOf(section)}`).join(' · ');
  return (
    <Tap style={styles.crumb} onPress={() => routes.navigate('BookOutline', { book })}>
      {collapsed || outer.length === 0 ? (
        <ScaledLabel {...type} bold numberOfLines={collapsed ? 1 : 2}>
          {place
            ? `${name} › ${place}`
            : t('outlines.of', { name: formatPassage(chapterPassage(chapter), language) })}
        </ScaledLabel>
      ) : (
        <>
          <ScaledLabel {...type} numberOfLines={1}>
            {`${name}${pathThrough(outer)} › `}
          </ScaledLabel>
          <View style={[layout.row, { gap: space.xs }]}>
            <ScaledLabel {...type} bold numberOfLines={1} style={{ flexShrink: 1 }}>
              {inner.map(section => section.heading).join(' · ')}
            </ScaledLabel>
            <ScaledLabel {...type} style={{ flexShrink: 0 }}>
              {rangeOf({
                start: Math.min(...inner.map(section => section.start)),
                end: Math.max(...inner.map(section => section.end)),
              })}
            </ScaledLabel>
          </View>
        </>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  crumb: { flex: 1, paddingLeft: space.m, paddingVertical: space.s },
});
