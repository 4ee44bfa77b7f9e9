import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Verse } from '../../../domain/bible/verse';
import type { Side } from '../../../domain/panes';
import { onKey } from '../../../platform/keys';
import { reader } from '../../../state/reader/readerSlice';
import { useServices } from '../../../state/services';
import { useAppSelector, useAppStore } from '../../../state/store';
import { Band } from '../../blocks/lists';
import { layout, WIDE } from '../../theme/tokens';
import { CompareBar } from './compare/CompareBar';
import { Legend } from './compare/Legend';
import { PairedVerses } from './compare/PairedVerses';
import { PaneHeader } from './compare/PaneHeader';
import { RelationNotes } from './compare/RelationNotes';
import { useRelation } from './compare/useRelation';
import { MaterialsPanel } from './materials/MaterialsPanel';
import { useActivating } from './pane/useActivating';
import { usePaneContent } from './pane/usePaneContent';
import { Panes } from './Panes';
import { VerseSheet } from './verseSheet/VerseSheet';

function useArrowKeys(enabled: boolean): void {
  const store = useAppStore();
  useEffect(() => {
    if (!enabled) return;
    return onKey(key => {
      if (key !== 'ArrowLeft' && key !== 'ArrowRight') return;
      const side = store.getState().reader.active;
      store.dispatch(reader.turn({ side, step: key === 'ArrowLeft' ? -1 : 1 }));
    });
  }, [enabled, store]);
}

export function ReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const settings = useAppSelector(state => state.settings);
  const comparing = useAppSelector(state => state.reader.b !== null);
  const hasKrv = useServices().bible.translations.includes('krv');
  const [chosen, setChosen] = useState<{ side: Side; verse: Verse }>();
  const choose = useCallback((side: Side, verse: Verse) => setChosen({ side, verse }), []);
  const { comparison, marks, litWord, light } = useRelation();
  const swiping = useRef(false);
  const panes = {
    a: usePaneContent('a', marks?.a, choose, swiping),
    b: usePaneContent('b', marks?.b, choose, swiping),
  };
  useArrowKeys(useIsFocused() && !chosen);

  const activating = useActivating();
  const wide = width >= WIDE;
  const stacked = settings.stackPanes || (!wide && height > width);
  const paired = comparing && settings.pairVerses && comparison?.relation !== 'tooLong';
  const renderBar = (grip?: ReactNode): ReactElement => (
    <View>
      <CompareBar panes={[panes.a, panes.b]} wide={wide} grip={grip} />
      {comparison && <RelationNotes comparison={comparison} litWord={litWord} onLight={light} />}
    </View>
  );
  const reading = chosen && panes[chosen.side].reading;

  return (
    <SafeAreaView
      style={[layout.page, wide && { flexDirection: 'row' }]}
      edges={['top', 'left', 'right']}
    >
      <View style={layout.fill}>
        {!hasKrv && <Band>{t('reader.kjvOnly')}</Band>}
        {paired ? (
          <>
            {!stacked && renderBar()}
            <View style={!stacked && layout.row}>
              {(['a', 'b'] as const).map(side => (
                <View key={side} style={!stacked && layout.fill} {...activating(side)}>
                  <PaneHeader side={side} width={stacked ? width : width / 2} />
                </View>
              ))}
            </View>
            {stacked && renderBar()}
            {comparison && <PairedVerses comparison={comparison} panes={panes} stacked={stacked} />}
          </>
        ) : (
          <Panes
            panes={panes}
            comparing={comparing}
            stacked={stacked}
            linkedRows={settings.linkScrolling ? comparison?.rows : undefined}
            renderBar={renderBar}
          />
        )}
        {wide && settings.markDifferences && comparison?.relation === 'parallel' && <Legend />}
      </View>
      <MaterialsPanel wide={wide} />
      {chosen && reading && (
        <VerseSheet {...chosen} reading={reading} onClose={() => setChosen(undefined)} />
      )}
    </SafeAreaView>
  );
}
