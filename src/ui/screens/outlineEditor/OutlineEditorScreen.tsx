import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Verse } from '../../../domain/bible/verse';
import { numberPoints, toItems, type Points } from '../../../domain/outline/points';
import { MAX_OUTLINE_ITEMS, scopePassage } from '../../../domain/outline/scope';
import { redoEdit, selectPoint, undoEdit } from '../../../domain/outline/session';
import {
  pointsFromChapters,
  replacePoints,
  sameOutline,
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
import { attempt, copy, notify } from '../../blocks/toasts';
import { useEditorExit } from '../../blocks/useEditorExit';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps, StackParams } from '../../routes/params';
import { Confirm } from '../../sheets/Confirm';
import { MenuSheet, type MenuItem } from '../../sheets/Sheet';
import { editorTitle } from './editorTitle';
import { PastePanel } from './PastePanel';
import { PointMenu } from './PointMenu';
import { RangeDialog } from './RangeDialog';
import { useOutlineSession } from './useOutlineSession';
import { useSideBySide, Workspace } from './Workspace';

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
  const title = editorTitle(scope, language, useSideBySide());
  const items =
    scope.chapter === null ? outlines.own : (outlines.byChapter.get(scope.chapter) ?? []);
  const editor = useOutlineSession(scope, items, props.splitAt);
  const { session, update, edit } = editor;
  const { present, past, future } = session.history;
  const points = useMemo(() => numberPoints(present, language), [present, language]);
  const exit = useEditorExit(editor.editing);
  const verses = useReading('krv', scopePassage(scope))?.verses ?? NO_VERSES;
  const [overlay, setOverlay] = useState<Overlay | undefined>(
    editor.pasted ? { kind: 'paste' } : undefined,
  );
  // The paste panel hides the outline, so nothing else may change it meanwhile.
  const pasting = overlay?.kind === 'paste';
  const [checking, setChecking] = useState(false);
  const close = useCallback(() => setOverlay(undefined), []);
  const openPoint = useCallback(
    (kind: 'range' | 'menu', id: number) => setOverlay({ kind, id }),
    [],
  );

  const written = present.some(point => point.heading);
  const replaceWith = (fresh: Points): void => edit(now => replacePoints(now, fresh));
  const offer = (fresh: Points): void =>
    written ? setOverlay({ kind: 'replace', points: fresh }) : replaceWith(fresh);
  async function suggest(): Promise<void> {
    const fresh = suggestPoints(await bible.sections(scopePassage(scope)), scope);
    if (fresh.length < 2) notify(t('outlines.nothingToSuggest'));
    else if (sameOutline(fresh, present)) notify(t('outlines.alreadySuggested'));
    else offer(fresh);
  }
  const removeOutline = (): void =>
    exit.remove(basedOn => saveOutline(library, scope, [], basedOn));
  function save(): void {
    const refused = present.find(point => headingProblem(point.heading));
    setChecking(Boolean(refused));
    if (refused) update(now => selectPoint(now, refused.id));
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
  const index = points.findIndex(point => overlay && 'id' in overlay && point.id === overlay.id);
  const sheet = { index, scope, edit, onClose: close };

  return (
    <Screen
      wide
      title={title}
      actions={
        <>
          <IconButton
            icon="undo"
            label={t('outlines.undo')}
            disabled={pasting || !past.length}
            onPress={() => update(undoEdit)}
          />
          <IconButton
            icon="redo"
            label={t('outlines.redo')}
            disabled={pasting || !future.length}
            onPress={() => update(redoEdit)}
          />
          <Action compact mode="contained" disabled={pasting} onPress={save}>
            {t('common.save')}
          </Action>
        </>
      }
    >
      {pasting ? (
        <PastePanel
          scope={scope}
          written={written}
          text={editor.pasted}
          onChange={editor.setPasted}
          onDone={change => (close(), editor.setPasted(''), change && edit(change))}
        />
      ) : (
        <>
          <ToolStrip
            tools={[
              { label: t('outlines.suggest'), onPress: () => void attempt(suggest()) },
              { label: t('outlines.paste'), onPress: () => setOverlay({ kind: 'paste' }) },
              { label: t('outlines.more'), onPress: () => setOverlay({ kind: 'more' }) },
            ]}
          />
          <Problem text={session.full && t('outlines.tooMany', { limit: MAX_OUTLINE_ITEMS })} />
          <Workspace
            {...editor}
            points={points}
            verses={verses}
            checking={checking}
            onOpen={openPoint}
          />
        </>
      )}
      {overlay?.kind === 'menu' && index >= 0 && <PointMenu {...sheet} points={points} />}
      {overlay?.kind === 'range' && index >= 0 && <RangeDialog {...sheet} points={present} />}
      {overlay?.kind === 'more' && <MenuSheet title={title} items={more} onClose={close} />}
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
