import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { numberPoints } from '../../../domain/outline/points';
import type { OutlineScope } from '../../../domain/outline/scope';
import { appendPoints } from '../../../domain/outline/starters';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { parseOutline } from '../../../domain/outline/text/parseOutline';
import { Action, Problem } from '../../blocks/Action';
import { Band } from '../../blocks/lists';
import { PointRow } from '../../blocks/outline/PointRow';
import { TextField } from '../../blocks/TextField';
import { useLanguage } from '../../messages/i18n';
import { describeLineProblem } from '../../messages/lineProblems';
import { layout, space } from '../../theme/tokens';
import type { Edit } from './useOutlineSession';

interface PastePanelProps {
  scope: OutlineScope;
  /** Whether there are headings that the paste would replace. */
  written: boolean;
  onDone: (edit?: Edit) => void;
}

export function PastePanel({ scope, written, onDone }: PastePanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const { points, skipped } = useMemo(() => parseOutline(text, scope), [text, scope]);
  const empty = points.length === 0;
  const append: Edit = now => appendPoints(now, points);
  return (
    <View style={[layout.fill, layout.column]}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          multiline
          autoFocus
          label={t('outlines.pasteHere')}
          placeholder={t('outlines.pasteHere')}
          style={{ height: 130, margin: space.m }}
          onChangeText={setText}
        />
        {skipped.length > 0 && <Band>{t('outlines.notUnderstood')}</Band>}
        {skipped.map(({ line, text: content, problem }) => (
          <View key={line} style={{ paddingHorizontal: space.l, paddingVertical: space.xs }}>
            <Problem text={`${line}: ${content} — ${describeLineProblem(problem, language)}`} />
          </View>
        ))}
        {!empty && <Band>{t('outlines.preview')}</Band>}
        {numberPoints(points, language).map(point => (
          <PointRow key={point.id} point={point} range={formatRange(point, scope, language)} />
        ))}
      </ScrollView>
      <View style={[layout.wrap, { justifyContent: 'flex-end', padding: space.s }]}>
        <Action onPress={() => onDone()}>{t('common.cancel')}</Action>
        {written && (
          <Action disabled={empty} onPress={() => onDone(append)}>
            {t('outlines.append')}
          </Action>
        )}
        <Action
          mode="contained"
          disabled={empty}
          onPress={() => onDone(now => append(now).slice(now.length))}
        >
          {t(written ? 'outlines.replace' : 'outlines.apply')}
        </Action>
      </View>
    </View>
  );
}
