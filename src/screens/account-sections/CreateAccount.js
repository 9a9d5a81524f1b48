import { TextField } from '../../components/fields/TextField.js';
import { ACCOUNT_SCHEMAS } from '../../herd/accounts.js';
import { useServices } from '../../state/services.js';
import { useSessionActions } from '../../state/useSession.js';
import { EmailField, PasswordField, useNextInput } from './AccountFields.js';
import { MailedCodeForm } from './MailedCodeForm.js';
import { useMailedCodeForm } from './useMailedCodeForm.js';

const REQUEST_SCHEMA = ACCOUNT_SCHEMAS.signUp.omit({ code: true });

export function CreateAccount({ route }) {
  const { api } = useServices();
  const { signIn } = useSessionActions();
  const [emailRef, nameReturnKeyProps] = useNextInput();
  const [passwordRef, emailReturnKeyProps] = useNextInput();
  const state = useMailedCodeForm({
    requestSchema: REQUEST_SCHEMA,
    schema: ACCOUNT_SCHEMAS.signUp,
    defaultValues: { name: '', email: route.params.email, password: '' },
    requestCode: api.requestSignUpCode,
    onSubmit: async (values) => signIn(await api.signUp(values)),
  });
  return (
    <MailedCodeForm title="Create account" submitLabel="Create account" state={state}>
      <TextField
        name="name"
        label="Your name"
        type="text"
        hint="Your crew sees it beside what you record."
        autoComplete="name"
        autoFocus
        {...nameReturnKeyProps}
      />
      <EmailField
        ref={emailRef}
        hint="We send a code to check that it is yours."
        {...emailReturnKeyProps}
      />
      <PasswordField ref={passwordRef} isNew onSubmitEditing={state.submit} />
    </MailedCodeForm>
  );
}
