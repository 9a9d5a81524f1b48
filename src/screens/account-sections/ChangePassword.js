import { Button } from '../../components/Button.js';
import { FormScreen } from '../../components/Form.js';
import { Text } from '../../components/Text.js';
import { ACCOUNT_SCHEMAS } from '../../herd/accounts.js';
import { showToast } from '../../state/dialogs.js';
import { useAccount, useSession } from '../../state/useSession.js';
import { PasswordField, useNextInput } from './AccountFields.js';
import { useAccountForm } from './useAccountForm.js';

export function ChangePassword({ navigation }) {
  const { client } = useAccount();
  const email = useSession((session) => session.user?.email);
  const [newPasswordRef, returnKeyProps] = useNextInput();
  const state = useAccountForm({
    schema: ACCOUNT_SCHEMAS.passwordChange,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(values) {
      await client.callApi('changePassword', values);
      showToast('Password changed');
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Change password" submitLabel="Change password" state={state}>
      <Text>Your other phones will ask you to sign in again. Unsent work on them is kept.</Text>
      <PasswordField label="Current password" autoFocus {...returnKeyProps} />
      <PasswordField
        ref={newPasswordRef}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={state.submit}
      />
      <Button
        label="Forgot password?"
        variant="plain"
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
    </FormScreen>
  );
}
