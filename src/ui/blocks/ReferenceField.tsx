import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Passage } from '../../domain/bible/passage';
import { parseReference } from '../../domain/references/parseReference';
import { useLanguage } from '../messages/i18n';
import { describeReferenceProblem } from '../messages/referenceProblems';
import { layout, space } from '../theme/tokens';
import { Action, Problem } from './Action';
import { TextField } from './TextField';

interface ReferenceFieldProps {
  action: string;
  /** May refuse the passage by returning the reason. */
  onPassage: (passage: Passage) => string | undefined;
  onType?: (text: string) => void;
  defaultValue?: string;
  autoFocus?: boolean;
}

export function ReferenceField(props: ReferenceFieldProps): ReactElement {
  const { defaultValue = '' } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const typed = useRef(defaultValue);
  const [problem, setProblem] = useState<string>();
  function submit(): void {
    const parsed = parseReference(typed.current);
    setProblem(
      parsed.passage
        ? props.onPassage(parsed.passage)
        : describeReferenceProblem(parsed.problem, language),
    );
  }
  return (
    <View>
      <View style={[layout.row, { gap: space.xs }]}>
        <TextField
          pill
          label={t('reader.reference')}
          placeholder={t('reader.referenceExamples')}
          defaultValue={defaultValue}
          returnKeyType="go"
          autoFocus={props.autoFocus}
          blurOnSubmit={false}
          style={layout.fill}
          onSubmitEditing={submit}
          onChangeText={text => {
            typed.current = text;
            setProblem(undefined);
            props.onType?.(text);
          }}
        />
        <Action compact onPress={submit}>
          {props.action}
        </Action>
      </View>
      <Problem text={problem} />
    </View>
  );
}
