import { Button } from '../../components/Button.js';
import { FormScreen } from '../../components/Form.js';
import { Notice } from '../../components/Notice.js';
import { ACCOUNT_SCHEMAS } from '../../herd/accounts.js';
import { useServices } from '../../state/services.js';
import { useSession, useSessionActions } from '../../state/useSession.js';
import { EmailField, PasswordField, useNextInput } from './AccountFields.js';
import { useAccountForm } from './useAccountForm.js';
import { Welcome } from './Welcome.js';

/** The app's first screen. A user whose sign-in has ended also opens it from inside the app. */
export function SignIn({ navigation }) {
  const { api } = useServices();
  const { signIn } = useSessionActions();
  const user = useSession((session) => session.user);
  const [passwordRef, returnKeyProps] = useNextInput();
  const state = useAccountForm({
    schema: ACCOUNT_SCHEMAS.signIn,
    defaultValues: { email: user?.email ?? '', password: '' },
    async onSubmit(values) {
      const reply = await api.logIn(values);
      await signIn(reply);
      if (reply.user.id === user?.id) navigation.goBack();
    },
  });

  function openScreen(screenName) {
    navigation.navigate(screenName, { email: state.form.getValues('email') });
  }

  return (
    <FormScreen
      title={user ? 'Sign in again' : undefined}
      submitLabel="Sign in"
      submitIcon="login"
      secondaryAction={
        user ? null : (
          <Button
            label="Create account"
            variant="outline"
            onPress={() => openScreen('CreateAccount')}
          />
        )
      }
      state={state}
    >
      {user ? (
        <Notice tone="info" icon="cellphone-check">
          Everything you recorded is safe on this phone, and is sent once you sign in.
        </Notice>
      ) : (
        <Welcome
          title="Calfside"
          message="Calving, breeding and tank records that work with no signal."
        />
      )}
      <EmailField {...returnKeyProps} />
      <PasswordField ref={passwordRef} returnKeyType="go" onSubmitEditing={state.submit} />
      <Button
        label="Forgot password?"
        variant="plain"
        onPress={() => openScreen('ResetPassword')}
      />
    </FormScreen>
  );
}
