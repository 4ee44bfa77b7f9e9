import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  setRange,
  stepEdge,
  strandsSubPoint,
  type EdgeStep,
} from '../../../domain/outline/boundaries';
import type { Points } from '../../../domain/outline/points';
import { scopePassage, type OutlineScope } from '../../../domain/outline/scope';
import { openingWords } from '../../../domain/outline/starters';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import { changed, pointAt } from '../../../domain/outline/tree';
import { parseRange } from '../../../domain/references/parseReference';
import { Problem } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { TextField } from '../../blocks/TextField';
import { useLanguage } from '../../messages/i18n';
import { describeReferenceProblem } from '../../messages/referenceProblems';
import { Confirm } from '../../sheets/Confirm';
import { layout, space } from '../../theme/tokens';
import type { Edit } from './useOutlineSession';

interface RangeDialogProps {
  points: Points;
  index: number;
  scope: OutlineScope;
  edit: (edit: Edit) => void;
  onClose: () => void;
}

type StepperProps = Omit<EdgeStep, 'step'> & { onStep: (move: EdgeStep) => void };

function Stepper({ edge, unit, onStep }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`outlines.${edge}_${unit}`);
  return (
    <View style={[layout.row, layout.fill]}>
      <Label size="small" style={layout.fill}>
        {name}
      </Label>
      <IconButton
        icon="minus"
        label={`${name} −1`}
        onPress={() => onStep({ edge, unit, step: -1 })}
      />
      <IconButton
        icon="plus"
        label={`${name} +1`}
        onPress={() => onStep({ edge, unit, step: 1 })}
      />
    </View>
  );
}

/** Typing and stepping work on a copy, which Apply makes one edit. */
export function RangeDialog({
  index,
  scope,
  edit,
  onClose,
  ...props
}: RangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ points, steps }, setStepped] = useState({ points: props.points, steps: 0 });
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const point = pointAt(points, index);
  const range = formatRange(point, scope, language);

  /** The points with the typed range, or as they were with the reason. */
  function readTyped(): { result: Points; refusal?: string } {
    if (typed === undefined) return { result: points };
    const parsed = parseRange(typed, scope);
    if (!parsed.passage)
      return { result: points, refusal: describeReferenceProblem(parsed.problem, language) };
    return strandsSubPoint(points, index, parsed.passage)
      ? { result: points, refusal: t('outlines.strandsSubPoint') }
      : { result: setRange(points, index, parsed.passage) };
  }
  function apply(): void {
    const { result, refusal } = readTyped();
    if (refusal) return setProblem(refusal);
    // Only the ranges: a keyboard can deliver a heading's last syllable after the dialog opens.
    edit(now => result.map(({ start, end }, at) => changed(pointAt(now, at), { start, end })));
    onClose();
  }
  function step(move: EdgeStep): void {
    const stepped = stepEdge(readTyped().result, index, scopePassage(scope), move);
    setStepped({ points: stepped, steps: steps + 1 });
    setTyped(undefined);
    setProblem(undefined);
  }

  const units = scope.chapter === null ? (['chapter', 'verse'] as const) : (['verse'] as const);
  return (
    <Confirm
      question={`${openingWords(point.heading)} ${range}`.trim()}
      action={t('outlines.apply')}
      onConfirm={apply}
      onCancel={onClose}
    >
      <View>
        <TextField
          key={steps}
          pill
          label={t('outlines.range')}
          placeholder={t('outlines.range')}
          defaultValue={range}
          returnKeyType="done"
          onSubmitEditing={apply}
          onChangeText={text => (setTyped(text), setProblem(undefined))}
        />
        <Problem text={problem} />
        {units.map(unit => (
          <View key={unit} style={[layout.row, { gap: space.m }]}>
            <Stepper edge="start" unit={unit} onStep={step} />
            <Stepper edge="end" unit={unit} onStep={step} />
          </View>
        ))}
      </View>
    </Confirm>
  );
}
