import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bookName, formatNumbers } from '../../../domain/bible/citation';
import { chapterPassage } from '../../../domain/bible/passage';
import { bookOf, chapterStart } from '../../../domain/bible/verseKey';
import { chapterScope } from '../../../domain/outline/scope';
import { setPanel } from '../../../state/materialsPanel';
import { useStartComparing } from '../../../state/reader/useComparison';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { ToolStrip } from '../../bars/ToolStrip';
import { attempt } from '../../blocks/toasts';
import { useLanguage } from '../../messages/i18n';
import { useRoutes } from '../../routes/params';
import { layout, space } from '../../theme/tokens';
import { PaneMenuButton } from './pane/PaneMenuButton';
import { PickerButton } from './pane/PickerButton';
import { TranslationChip } from './pane/TranslationChip';

/** The header and tools of a reader that has the screen to itself. */
export const ReaderHeader = memo(function ReaderHeader(): ReactElement {
  const { t } = useTranslation();
  const [language, routes, startComparing] = [useLanguage(), useRoutes(), useStartComparing()];
  const chapter = useAppSelector(state => chapterStart(state.reader.a.top));
  const dispatch = useAppDispatch();
  const scope = chapterScope(chapter);
  return (
    <View>
      <View style={[layout.row, layout.column, { minHeight: 55, paddingLeft: space.xs }]}>
        <PickerButton side="a" step="book" text={bookName(bookOf(chapter), language)} />
        <PickerButton
          side="a"
          step="chapter"
          text={formatNumbers(chapterPassage(chapter), language)}
        />
        <View style={layout.fill} />
        <TranslationChip side="a" />
        <PaneMenuButton side="a" />
      </View>
      <ToolStrip
        tools={[
          { label: t('reader.compare'), onPress: () => void attempt(startComparing()) },
          {
            label: t('reader.outline'),
            onPress: () => routes.navigate('OutlineEditor', { scope }),
          },
          { label: t('reader.summary'), onPress: () => routes.navigate('Summary', { chapter }) },
          { label: t('common.Materials'), onPress: () => dispatch(setPanel({ listing: true })) },
        ]}
      />
    </View>
  );
});
