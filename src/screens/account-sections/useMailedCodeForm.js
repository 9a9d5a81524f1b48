import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { showToast } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useAccountForm } from './useAccountForm.js';

/**
 * State for a form in two steps. The first validates with `requestSchema` and calls
 * `requestCode({ email })`. The second validates with `schema`, and calls `onSubmit` and then
 * `onFinished` with its result. Back returns from the second step to the first.
 */
export function useMailedCodeForm({
  requestSchema,
  schema,
  defaultValues,
  requestCode,
  onSubmit,
  onFinished,
}) {
  const navigation = useNavigation();
  const [recipient, setRecipient] = useState(null);
  const isFinished = useRef(false);

  const state = useAccountForm({
    schema: recipient ? schema : requestSchema,
    defaultValues: { ...defaultValues, code: '' },
    onSubmit: (values) => (recipient ? submitCode(values) : sendCode(values.email)),
  });

  async function sendCode(email) {
    await requestCode({ email });
    setRecipient(email);
  }

  async function submitCode(values) {
    const result = await onSubmit(values);
    isFinished.current = true;
    onFinished?.(result);
  }

  const resending = useBusyAction(async () => {
    await sendCode(recipient);
    state.form.resetField('code');
    showToast('A new code is on its way');
  });

  usePreventRemove(Boolean(recipient), ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else {
      state.form.resetField('code');
      setRecipient(null);
    }
  });

  return { ...state, recipient, resending };
}
