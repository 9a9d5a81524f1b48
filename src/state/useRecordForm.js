import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { isEqual, omit, pickBy } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createId } from '../herd/ids.js';
import { cancelQuestion, confirmWithUser, showToast } from './dialogs.js';
import { discardDraft, discardDraftLater, saveDraft } from './drafts.js';
import { goBackWhenLoaded } from './screenQueries.js';
import { useAccount, useHerd } from './useSession.js';
import { useSubmit } from './useSubmit.js';

function getChangedValues(values, initialValues) {
  return pickBy(values, (value, name) => !isEqual(value ?? '', initialValues[name] ?? ''));
}

function confirmDiscard() {
  return confirmWithUser({
    title: 'Leave without saving?',
    message: 'What you entered here will be discarded.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * State for a form that creates a record, or edits the one with `recordId`. It keeps a draft that
 * reopens after the app is killed, and asks before unsaved entries are left behind.
 *
 * `onSave({ id, values })` runs the command and returns its outcome. For an edit, `values` holds
 * only what the user changed, so that another phone's edits to other fields survive.
 * `onSaved(outcome)` navigates away, by default back. Arguments of `submit` are passed on to both.
 */
export function useRecordForm({ table, recordId, initialValues: currentValues, onSave, onSaved }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { store } = useAccount();
  const herdId = useHerd().id;
  const draft = route.params?.draft;
  // A fixed id makes a repeated save an edit of the same record.
  const [id] = useState(() => recordId ?? draft?.recordId ?? createId());
  const [initialValues] = useState(currentValues);
  const form = useForm({ defaultValues: { ...initialValues, ...draft?.values } });
  const [hasEntries, setHasEntries] = useState(Boolean(draft));
  const hasUserInput = useRef(Boolean(draft));
  const isFinished = useRef(false);

  const updateDraft = useCallback(() => {
    if (!hasUserInput.current || isFinished.current) return;
    const changedValues = getChangedValues(form.getValues(), initialValues);
    const hasChanges = Object.keys(changedValues).length > 0;
    const draftRoute = { name: route.name, params: omit(route.params ?? {}, ['draft']) };
    setHasEntries(hasChanges);
    if (!hasChanges) discardDraft(store, herdId);
    else saveDraft(store, herdId, { route: draftRoute, recordId: id, values: changedValues });
    store.prepareForSave(herdId);
  }, [form, store, herdId, route, id, initialValues]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          // Suggestions that the form fills in by itself are not the user's entries.
          if (type === 'change') hasUserInput.current = true;
          updateDraft();
        },
      }),
    [form, updateDraft],
  );

  // A form opened on top of this one takes over the herd's one draft.
  useFocusEffect(updateDraft);

  /** Drops the draft, and calls `navigate` to close the screen without a question. */
  function closeForm(navigate) {
    if (!isFinished.current) discardDraftLater(store, herdId, id);
    isFinished.current = true;
    if (navigate) navigate();
    else navigation.goBack();
  }

  usePreventRemove(hasEntries, async ({ data }) => {
    if (!isFinished.current && !(await confirmDiscard())) return;
    closeForm(() => navigation.dispatch(data.action));
  });

  const submission = useSubmit(form, async (values, ...submitArguments) => {
    if (isFinished.current) return;
    const savedValues = recordId ? getChangedValues(values, initialValues) : values;
    const outcome = await onSave({ id, values: savedValues }, ...submitArguments);
    if (!outcome) return;
    // Back during the save has asked about entries that are now saved.
    cancelQuestion();
    // A restored draft returns to Home, which may not show its record.
    if (draft && outcome.warnings.length === 0) showToast('Saved');
    if (onSaved) closeForm(() => onSaved(outcome, ...submitArguments));
    else closeForm(() => goBackWhenLoaded(navigation, outcome));
  });

  return { ...submission, form, table, isNew: !recordId, closeForm };
}
