import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { bookName, formatNarrow, formatPassage } from '../../../domain/bible/citation';
import type { Verse } from '../../../domain/bible/verse';
import { numberPoints, toItems, type Points } from '../../../domain/outline/points';
import { MAX_OUTLINE_ITEMS, scopePassage } from '../../../domain/outline/scope';
import { redoEdit, tapVerse, undoEdit } from '../../../domain/outline/session';
import {
  appendPoints,
  openingWords,
  pointsFromChapters,
  suggestPoints,
} from '../../../domain/outline/starters';
import { formatOutline } from '../../../domain/outline/text/formatOutline';
import { headingProblem } from '../../../domain/outline/validation';
import { saveOutline, useBookOutlines, type BookOutlines } from '../../../state/outlines/outlines';
import { useReading } from '../../../state/reader/useReading';
import { useServices } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { ToolStrip } from '../../bars/ToolStrip';
import { Action, Problem } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Band } from '../../blocks/lists';
import { attempt, copy } from '../../blocks/toasts';
import { useEditorExit } from '../../blocks/useEditorExit';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps, StackParams } from '../../routes/params';
import { Confirm } from '../../sheets/Confirm';
import { MenuSheet, type MenuItem } from '../../sheets/Sheet';
import { layout, WIDE } from '../../theme/tokens';
import { PastePanel } from './PastePanel';
import { PointList } from './PointList';
import { PointMenu, RangeDialog } from './PointSheets';
import { ScriptureColumn } from './ScriptureColumn';
import { useOutlineSession } from './useOutlineSession';

type Overlay =
  | { kind: 'range' | 'menu'; id: number }
  | { kind: 'paste' | 'more' }
  | { kind: 'replace'; points: Points };

const NO_VERSES: Verse[] = [];

function OutlineEditor(
  props: StackParams['OutlineEditor'] & { outlines: BookOutlines },
): ReactElement {
  const { scope, outlines } = props;
  const { t } = useTranslation();
  const [language, { bible, library }] = [useLanguage(), useServices()];
  const wide = useWindowDimensions().width >= WIDE;
  const items =
    scope.chapter === null ? outlines.own : (outlines.byChapter.get(scope.chapter) ?? []);
  const editor = useOutlineSession(scope, items, props.splitAt);
  const { session, update, edit } = editor;
  const { present, past, future } = session.history;
  const points = useMemo(() => numberPoints(present, language), [present, language]);
  const exit = useEditorExit({
    draftName: editor.draftName,
    value: present,
    saved: editor.saved,
    record: items.length > 0 ? { kind: 'outline', ...scope, items } : undefined,
  });
  const verses = useReading('krv', scopePassage(scope))?.verses ?? NO_VERSES;
  const texts = useMemo(() => new Map(verses.map(({ key, text }) => [key, text])), [verses]);
  const [overlay, setOverlay] = useState<Overlay>();
  const [checking, setChecking] = useState(false);
  const close = useCallback(() => setOverlay(undefined), []);
  const openPoint = useCallback(
    (kind: 'range' | 'menu', id: number) => setOverlay({ kind, id }),
    [],
  );
  const startAt = useCallback(
    ({ key }: { key: number }) => update(now => tapVerse(now, key)),
    [update],
  );

  const written = present.some(point => point.heading);
  const replaceWith = (fresh: Points): void =>
    edit(now => appendPoints(now, fresh).slice(now.length));
  const offer = (fresh: Points): void =>
    written ? setOverlay({ kind: 'replace', points: fresh }) : replaceWith(fresh);
  const suggest = async (): Promise<void> =>
    offer(suggestPoints(await bible.sections(scopePassage(scope)), scope));
  const removeOutline = (): void =>
    exit.remove(basedOn => saveOutline(library, scope, [], basedOn));
  function save(): void {
    const refused = present.find(point => headingProblem(point.heading));
    setChecking(Boolean(refused));
    if (refused) update(now => ({ ...now, selected: refused.id }));
    else if (present.length === 0) removeOutline();
    else exit.finish(basedOn => saveOutline(library, scope, toItems(present), basedOn));
  }

  const fromChapters: MenuItem = {
    icon: 'file-tree-outline',
    title: t('outlines.fromChapters'),
    disabled: outlines.byChapter.size === 0,
    onPress: () => offer(pointsFromChapters([...outlines.byChapter.values()])),
  };
  const more: MenuItem[] = [
    {
      icon: 'content-copy',
      title: t('outlines.copy'),
      onPress: () => copy(formatOutline(present, scope, language)),
    },
    {
      icon: 'text-long',
      title: t('outlines.copyWithVerses'),
      onPress: () => copy(formatOutline(present, scope, language, verses)),
    },
    ...(scope.chapter === null ? [fromChapters] : []),
    {
      icon: 'trash-can-outline',
      title: t('outlines.delete'),
      disabled: items.length === 0,
      onPress: removeOutline,
    },
  ];
  const name =
    scope.chapter === null
      ? bookName(scope.book, language)
      : (wide ? formatPassage : formatNarrow)(scopePassage(scope), language);
  const index = points.findIndex(point => overlay && 'id' in overlay && point.id === overlay.id);
  const sheet = { points, index, scope, edit, onClose: close };

  return (
    <Screen
      wide
      title={wide ? t('outlines.of', { name }) : name}
      actions={
        <>
          <IconButton
            icon="undo"
            label={t('outlines.undo')}
            disabled={!past.length}
            onPress={() => update(undoEdit)}
          />
          <IconButton
            icon="redo"
            label={t('outlines.redo')}
            disabled={!future.length}
            onPress={() => update(redoEdit)}
          />
          <Action compact mode="contained" disabled={overlay?.kind === 'paste'} onPress={save}>
            {t('common.save')}
          </Action>
        </>
      }
    >
      <ToolStrip
        tools={[
          { label: t('outlines.suggest'), onPress: () => void attempt(suggest()) },
          { label: t('outlines.paste'), onPress: () => setOverlay({ kind: 'paste' }) },
          { label: t('outlines.more'), onPress: () => setOverlay({ kind: 'more' }) },
        ]}
      />
      {editor.restored && <Band>{t('common.draftRestored')}</Band>}
      <Problem text={session.full && t('outlines.tooMany', { limit: MAX_OUTLINE_ITEMS })} />
      {overlay?.kind === 'paste' ? (
        <PastePanel
          scope={scope}
          written={written}
          onDone={change => (close(), change && edit(change))}
        />
      ) : (
        <View style={[layout.fill, wide && { flexDirection: 'row' }]}>
          <PointList
            {...editor}
            points={points}
            checking={checking}
            hintFor={key => t('outlines.hint', { words: openingWords(texts.get(key) ?? '') })}
            onOpen={openPoint}
          />
          <ScriptureColumn
            scope={scope}
            verses={verses}
            points={points}
            selected={points.find(point => point.id === session.selected)}
            onVerse={startAt}
            onChapter={key => startAt({ key })}
          />
        </View>
      )}
      {overlay?.kind === 'menu' && index >= 0 && <PointMenu {...sheet} />}
      {overlay?.kind === 'range' && index >= 0 && <RangeDialog {...sheet} />}
      {overlay?.kind === 'more' && (
        <MenuSheet title={t('outlines.of', { name })} items={more} onClose={close} />
      )}
      {overlay?.kind === 'replace' && (
        <Confirm
          question={t('outlines.replaceQuestion')}
          action={t('outlines.replace')}
          onCancel={close}
          onConfirm={() => (close(), replaceWith(overlay.points))}
        />
      )}
      {exit.dialog}
    </Screen>
  );
}

export function OutlineEditorScreen({ route }: ScreenProps<'OutlineEditor'>): ReactElement | null {
  const outlines = useBookOutlines(route.params.scope.book);
  return outlines ? <OutlineEditor {...route.params} outlines={outlines} /> : null;
}
