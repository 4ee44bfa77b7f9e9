import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { z } from 'zod';
import type { Version } from '../../../domain/records';
import { useServices } from '../../../state/services';
import { useStoredDraft } from '../../../state/useDraft';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Band } from '../../blocks/lists';
import { notify } from '../../blocks/toasts';
import { useEditorExit } from '../../blocks/useEditorExit';
import { layout } from '../../theme/tokens';

/** What keeps each field from being saved, by the field's name. */
export type Problems = Record<string, string | false | undefined>;

interface FormProps<Value> {
  title: string;
  draftName: string;
  schema: z.ZodType<Value>;
  saved: Value;
  problems: (value: Value) => Problems;
  /** The record as it is stored now, if it is. */
  record?: Version;
  /** An editor of only some of a record offers no Delete. */
  partOfRecord?: boolean;
  /** For a field that may be ahead of the changes that it has reported. */
  readLatest?: () => Promise<Partial<Value> | undefined>;
  save: (value: Value, basedOn: string) => Promise<void>;
  /** `refused` is true once Save has been tried on a value that is not valid. */
  children: (value: Value, change: (part: Partial<Value>) => void, refused: boolean) => ReactNode;
}

/** An editor screen with a draft, Save, Delete, and a question before anything is lost. */
export function Form<Value extends object>(props: FormProps<Value>): ReactElement {
  const { draftName, record } = props;
  const { library } = useServices();
  const { t } = useTranslation();
  const draft = useStoredDraft(draftName, props.schema);
  const [saved] = useState(props.saved);
  const [value, setValue] = useState(draft ?? saved);
  const [refused, setRefused] = useState(false);
  const exit = useEditorExit({ draftName, value, saved, record });
  async function write(basedOn: string): Promise<void> {
    const typed = { ...value, ...(await props.readLatest?.()) };
    // A field that was left alone takes whatever has arrived for it since.
    const arrived = pickBy(props.saved, (_, name) => isEqual(get(typed, name), get(saved, name)));
    return props.save({ ...typed, ...(record && arrived) }, basedOn);
  }
  function save(): void {
    const problem = Object.entries(props.problems(value)).find(([, text]) => text);
    if (!problem) return exit.finish(write);
    setRefused(true);
    // The field itself may be out of view.
    notify(problem.join(': '));
  }
  return (
    <Screen
      title={props.title}
      actions={
        <>
          {record && !props.partOfRecord && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={() =>
                exit.remove(basedOn =>
                  library.write([{ kind: record.kind, id: record.id, deleted: true, basedOn }]),
                )
              }
            />
          )}
          <Action mode="contained" onPress={save}>
            {t('common.save')}
          </Action>
        </>
      }
    >
      {draft !== undefined && <Band>{t('common.draftRestored')}</Band>}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.padded}>
        {props.children(value, part => setValue(now => ({ ...now, ...part })), refused)}
      </ScrollView>
      {exit.dialog}
    </Screen>
  );
}
