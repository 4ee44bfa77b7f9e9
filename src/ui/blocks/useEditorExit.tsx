import { usePreventRemove, useRoute, type NavigationAction } from '@react-navigation/native';
import omit from 'lodash/omit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { guardUnload } from '../../platform/unload';
import { dropDraft, useKeepDraft, type Editing } from '../../state/useDraft';
import { useRoutes } from '../routes/params';
import { Confirm } from '../sheets/Confirm';
import { attempt } from './toasts';

/** `basedOn` goes into the change, so that words that arrived meanwhile are kept. */
type Write = (basedOn: string) => Promise<unknown>;

interface EditorExit {
  /** Closes the editor once the write has committed. A refused write leaves it as it is. */
  finish: (write: Write) => void;
  /** Asks first, then writes. */
  remove: (write: Write) => void;
  dialog: ReactElement | null;
}

/** Keeps an editor's draft, and asks before any way out that would lose it. */
export function useEditorExit<Value>(editing: Editing<Value>): EditorExit {
  const { t } = useTranslation();
  const [routes, { name, params }] = [useRoutes(), useRoute()];
  // A draft already holds the split that its editor was opened for.
  const [route] = useState({ name, params: omit(params, 'splitAt') });
  const { unsaved, basedOn } = useKeepDraft(editing, route);
  const [question, setQuestion] = useState<{ kind: 'discard' | 'delete'; confirm: () => void }>();
  const stage = useRef<'editing' | 'writing' | 'done'>('editing');

  function leave(action?: NavigationAction): void {
    stage.current = 'done';
    dropDraft(editing.draftName);
    if (action) routes.dispatch(action);
    else routes.goBack();
  }
  usePreventRemove(unsaved, ({ data }) => {
    if (stage.current === 'done') routes.dispatch(data.action);
    else setQuestion({ kind: 'discard', confirm: () => leave(data.action) });
  });
  useEffect(() => (unsaved ? guardUnload() : undefined), [unsaved]);

  function finish(write: Write): void {
    if (stage.current !== 'editing') return;
    stage.current = 'writing';
    void attempt(write(basedOn), t('common.saved')).then(committed => {
      if (committed) leave();
      else stage.current = 'editing';
    });
  }
  const dialog = question ? (
    <Confirm
      question={t(`common.${question.kind}Question`)}
      action={t(`common.${question.kind}`)}
      onCancel={() => setQuestion(undefined)}
      onConfirm={() => {
        setQuestion(undefined);
        question.confirm();
      }}
    />
  ) : null;
  return {
    finish,
    remove: write => setQuestion({ kind: 'delete', confirm: () => finish(write) }),
    dialog,
  };
}
