import { Text } from '../../components/Text.js';
import { ACCOUNT_SCHEMAS } from '../../herd/accounts.js';
import { showToast } from '../../state/dialogs.js';
import { useServices } from '../../state/services.js';
import { useSession, useSessionActions } from '../../state/useSession.js';
import { EmailField, PasswordField } from './AccountFields.js';
import { MailedCodeForm } from './MailedCodeForm.js';
import { useMailedCodeForm } from './useMailedCodeForm.js';

export function ResetPassword({ route, navigation }) {
  const { api } = useServices();
  const { signIn } = useSessionActions();
  const userId = useSession((session) => session.user?.id);
  const state = useMailedCodeForm({
    requestSchema: ACCOUNT_SCHEMAS.emailOnly,
    schema: ACCOUNT_SCHEMAS.passwordReset,
    defaultValues: { email: route.params.email, newPassword: '' },
    requestCode: api.requestPasswordResetCode,
    async onSubmit(values) {
      const reply = await api.resetPassword(values);
      await signIn(reply);
      return reply.user;
    },
    onFinished(user) {
      showToast('Password changed');
      // Also closes the screen that asked for the old password.
      if (user.id === userId) navigation.pop(2);
    },
  });
  return (
    <MailedCodeForm
      title="Reset password"
      submitLabel="Set new password"
      state={state}
      secondStepFields={
        <PasswordField
          name="newPassword"
          label="New password"
          isNew
          onSubmitEditing={state.submit}
        />
      }
    >
      <Text>
        We will e-mail you a code for choosing a new password. Your records stay as they are.
      </Text>
      <EmailField autoFocus onSubmitEditing={state.submit} />
    </MailedCodeForm>
  );
}
