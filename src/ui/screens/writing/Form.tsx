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
import { useEditorExit } from '../../blocks/useEditorExit';
import { layout } from '../../theme/tokens';

interface FormProps<Value> {
  title: string;
  draftName: string;
  schema: z.ZodType<Value>;
  saved: Value;
  isValid: (value: Value) => boolean;
  /** The stored record, which Delete removes. */
  record?: Version;
  save: (value: Value, basedOn: string) => Promise<void>;
  /** `refused` is true once Save has been tried on a value that is not valid. */
  children: (value: Value, change: (part: Partial<Value>) => void, refused: boolean) => ReactNode;
}

/** An editor screen with a draft, Save, Delete, and a question before anything is lost. */
export function Form<Value>(props: FormProps<Value>): ReactElement {
  const { draftName, record } = props;
  const { library } = useServices();
  const { t } = useTranslation();
  const draft = useStoredDraft(draftName, props.schema);
  const [saved] = useState(props.saved);
  const [value, setValue] = useState(draft ?? saved);
  const [refused, setRefused] = useState(false);
  const exit = useEditorExit({ draftName, value, saved, record });
  const save = (): void =>
    props.isValid(value) ? exit.finish(basedOn => props.save(value, basedOn)) : setRefused(true);
  return (
    <Screen
      title={props.title}
      actions={
        <>
          {record && (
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
