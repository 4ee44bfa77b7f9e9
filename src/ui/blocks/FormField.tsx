import i18next from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cleanText, countCharacters } from '../../domain/text';
import { color, layout, space } from '../theme/tokens';
import { Problem } from './Action';
import { Label } from './Label';
import { TextField } from './TextField';

export function lengthProblem(text: string, limit: number): string | undefined {
  const length = countCharacters(cleanText(text));
  return length > limit ? i18next.t('common.tooLong', { limit, length }) : undefined;
}

export const emptyProblem = (text: string): string | false =>
  !text.trim() && i18next.t('library.required');

interface FormFieldProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
  limit?: number;
  problem?: string | false;
  multiline?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
  beside?: ReactNode;
}

/** A labelled field. A limit is counted and reported, but never cuts what is typed. */
export function FormField(props: FormFieldProps): ReactElement {
  const { label, text, onChange, limit, problem, multiline } = props;
  return (
    <View style={{ gap: space.xs }}>
      <View style={layout.row}>
        <Label size="small" tone="quiet" style={layout.fill}>
          {label}
        </Label>
        {limit !== undefined && (
          <Label
            size="caption"
            tone="quiet"
          >{`${countCharacters(cleanText(text))} / ${limit}`}</Label>
        )}
      </View>
      <View style={layout.row}>
        <TextField
          autoFocus={props.autoFocus}
          onSubmitEditing={props.onSubmit}
          label={label}
          defaultValue={text}
          multiline={multiline}
          style={[styles.box, multiline && styles.tall]}
          onChangeText={onChange}
        />
        {props.beside}
      </View>
      <Problem text={(limit ? lengthProblem(text, limit) : undefined) ?? problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, borderWidth: 1, borderColor: color.rule, borderRadius: 6, padding: space.s },
  tall: { minHeight: 200, textAlignVertical: 'top' },
});
