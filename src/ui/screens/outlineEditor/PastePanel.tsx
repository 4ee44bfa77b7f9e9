import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { numberPoints } from '../../../domain/outline/points';
import type { OutlineScope } from '../../../domain/outline/scope';
import { appendPoints, replacePoints } from '../../../domain/outline/starters';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { parseOutline, type SkippedLine } from '../../../domain/outline/text/parseOutline';
import { Action, Problem } from '../../blocks/Action';
import { Label } from '../../blocks/Label';
import { Band } from '../../blocks/lists';
import { PointRow } from '../../blocks/outline/PointRow';
import { TextField } from '../../blocks/TextField';
import { useLanguage } from '../../messages/i18n';
import { describeLineProblem } from '../../messages/lineProblems';
import { Confirm } from '../../sheets/Confirm';
import { color, layout, space } from '../../theme/tokens';
import type { Edit } from './useOutlineSession';

interface PastePanelProps {
  scope: OutlineScope;
  /** Whether there are headings that the paste would replace. */
  written: boolean;
  text: string;
  onChange: (text: string) => void;
  onDone: (edit?: Edit) => void;
}

function LeftOut({ line, text, problem }: SkippedLine): ReactElement {
  const note = `${line}: ${text} — ${describeLineProblem(problem, useLanguage())}`;
  const harmless = problem.code === 'title' || problem.code === 'framing';
  return (
    <View style={styles.leftOut}>
      {harmless ? (
        <Label size="small" tone="quiet">
          {note}
        </Label>
      ) : (
        <Problem text={note} />
      )}
    </View>
  );
}

export function PastePanel({
  scope,
  written,
  text,
  onChange,
  onDone,
}: PastePanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // Only a draft opens the panel with text in it.
  const [restored] = useState(text !== '');
  const [cancelling, setCancelling] = useState(false);
  const { points, skipped } = useMemo(() => parseOutline(text, scope), [text, scope]);
  const empty = points.length === 0;
  const example = t(scope.chapter === null ? 'outlines.bookExample' : 'outlines.chapterExample');
  return (
    <View style={[layout.fill, layout.column]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        {restored && <Band>{t('common.draftRestored')}</Band>}
        <TextField
          multiline
          autoFocus
          label={t('outlines.pasteHere')}
          placeholder={`${t('outlines.pasteHere')}\n\n${example}`}
          defaultValue={text}
          style={styles.box}
          onChangeText={onChange}
        />
        {skipped.length > 0 && <Band>{t('outlines.leftOut')}</Band>}
        {skipped.map(line => (
          <LeftOut key={line.line} {...line} />
        ))}
        {!empty && <Band>{t('outlines.preview')}</Band>}
        <View style={styles.preview}>
          {numberPoints(points, language).map(point => (
            <PointRow key={point.id} point={point} range={formatRange(point, scope, language)} />
          ))}
        </View>
      </ScrollView>
      <View style={[layout.wrap, { justifyContent: 'flex-end', padding: space.s }]}>
        <Action onPress={() => (text.trim() ? setCancelling(true) : onDone())}>
          {t('common.cancel')}
        </Action>
        {written && (
          <Action disabled={empty} onPress={() => onDone(now => appendPoints(now, points))}>
            {t('outlines.append')}
          </Action>
        )}
        <Action
          mode="contained"
          disabled={empty}
          onPress={() => onDone(now => replacePoints(now, points))}
        >
          {t(written ? 'outlines.replace' : 'outlines.apply')}
        </Action>
      </View>
      {cancelling && (
        <Confirm
          question={t('outlines.discardPasted')}
          action={t('common.discard')}
          onCancel={() => setCancelling(false)}
          onConfirm={() => onDone()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes whatever room the preview leaves.
  box: {
    flexGrow: 1,
    height: 160,
    margin: space.m,
    padding: space.m,
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: 6,
    textAlignVertical: 'top',
  },
  leftOut: { paddingHorizontal: space.l, paddingVertical: space.xs },
  preview: { gap: space.xs, paddingVertical: space.xs },
});
