import { useForm } from 'react-hook-form';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { useServices } from '../../state/services.js';
import { useSessionActions } from '../../state/useSession.js';
import { useSubmit } from '../../state/useSubmit.js';

export function SignIn() {
  const { api } = useServices();
  const { signIn } = useSessionActions();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useSubmit(form, async (values) => signIn(await api.logIn(values)));
  return (
    <FormScreen title="Sign in" submitLabel="Sign in" state={{ form, ...submission }}>
      <TextField
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <TextField name="password" label="Password" secureTextEntry autoComplete="current-password" />
    </FormScreen>
  );
}
