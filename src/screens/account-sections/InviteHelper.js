import { FormScreen } from '../../components/Form.js';
import { Text } from '../../components/Text.js';
import { ACCOUNT_SCHEMAS, INVITATION_LIFETIME_DAYS } from '../../herd/accounts.js';
import { showToast } from '../../state/dialogs.js';
import { useAccount, useHerd } from '../../state/useSession.js';
import { EmailField } from './AccountFields.js';
import { useAccountForm } from './useAccountForm.js';

export function InviteHelper({ navigation }) {
  const herd = useHerd();
  const { client } = useAccount();
  const state = useAccountForm({
    schema: ACCOUNT_SCHEMAS.emailOnly,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await client.callApi('inviteHelper', { herdId: herd.id, email });
      showToast('Invitation sent');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title="Invite a helper"
      submitLabel="Send invitation"
      submitIcon="send"
      state={state}
    >
      <Text>
        Your helper gets an e-mail, and has {INVITATION_LIFETIME_DAYS} days to join {herd.name} by
        signing in to Calfside with that address.
      </Text>
      <EmailField
        label="Helper’s e-mail"
        autoComplete="off"
        autoFocus
        onSubmitEditing={state.submit}
      />
    </FormScreen>
  );
}
