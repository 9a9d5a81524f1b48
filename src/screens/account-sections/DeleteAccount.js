import { unionBy } from 'es-toolkit';
import { useCallback } from 'react';
import { Badge } from '../../components/Badge.js';
import { Card, CardTitle } from '../../components/Card.js';
import { FormScreen } from '../../components/Form.js';
import { layoutStyles } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { LoadingState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { ACCOUNT_SCHEMAS } from '../../herd/accounts.js';
import { formatCount } from '../../herd/numbers.js';
import { confirmWithUser, showToast } from '../../state/dialogs.js';
import { useServerData } from '../../state/useServerData.js';
import { useAccount, useSession, useSessionActions } from '../../state/useSession.js';
import { SaveHerdCopyButton } from '../transfer-sections/SaveHerdCopyButton.js';
import { PasswordField } from './AccountFields.js';
import { ServerErrorNotice } from './ServerErrorNotice.js';
import { describeUnsentCount, useUnsentCount } from './unsentWork.js';
import { useAccountForm } from './useAccountForm.js';

const TITLE = 'Delete account';

function describeOutcome({ isRemoved, isOwner, helperCount }) {
  if (isRemoved) return 'You are no longer in this crew. Its records are erased from this phone.';
  if (!isOwner)
    return 'You leave the crew. What you recorded stays with the owner, without your name.';
  const erasure = 'This herd and all its records are erased for good.';
  if (helperCount === 0) return erasure;
  return `${erasure} It stops syncing for your ${formatCount(helperCount, 'helper')}.`;
}

function AffectedHerdCard({ herd }) {
  const unsentCount = useUnsentCount(herd.id);
  return (
    <Card style={layoutStyles.column}>
      <CardTitle title={herd.name}>
        {herd.isOwner ? <Badge label="Will be erased" tone="danger" /> : null}
      </CardTitle>
      <Text>{describeOutcome(herd)}</Text>
      {unsentCount > 0 ? (
        <Notice>
          {describeUnsentCount(unsentCount)}, and will be lost unless you save a copy.
        </Notice>
      ) : null}
      <SaveHerdCopyButton herd={herd} />
    </Card>
  );
}

function confirmDeletion(ownedHerds) {
  const herdNames = ownedHerds.map(({ name }) => name).join(', ');
  return confirmWithUser({
    title: 'Delete your account?',
    message: herdNames
      ? `This also erases ${herdNames}. It cannot be undone.`
      : 'This cannot be undone.',
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    isDestructive: true,
  });
}

function DeletionForm({ herds }) {
  const { deleteAccount } = useSessionActions();
  const ownedHerds = herds.filter(({ isOwner }) => isOwner);
  const state = useAccountForm({
    schema: ACCOUNT_SCHEMAS.accountDeletion,
    defaultValues: { password: '' },
    async onSubmit(values) {
      if (!(await confirmDeletion(ownedHerds))) return;
      await deleteAccount(values);
      showToast('Your account was deleted');
    },
  });
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Delete account"
      submitIcon="delete"
      submitVariant="danger"
      state={state}
    >
      <Text>
        Your account is erased from Calfside and from this phone, along with the files kept in the
        app. To keep a herd, save a full copy to your e-mail or drive first. Records already on
        other phones stay there.
      </Text>
      {herds.map((herd) => (
        <AffectedHerdCard key={herd.id} herd={herd} />
      ))}
      {ownedHerds.length > 0 ? (
        <Notice tone="info" icon="information">
          This does not cancel a subscription. Cancel it in your phone’s app store.
        </Notice>
      ) : null}
      <PasswordField />
    </FormScreen>
  );
}

export function DeleteAccount() {
  const { client, engine } = useAccount();
  const storedHerds = useSession((session) => session.herds);
  const query = useServerData(
    useCallback(async () => {
      // A copy is made from this phone's records, so every herd has to be stored here.
      await engine.refreshHerdList();
      return client.callApi('previewAccountDeletion');
    }, [client, engine]),
  );
  if (query.data)
    return <DeletionForm herds={unionBy(query.data.herds, storedHerds, ({ id }) => id)} />;
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        {query.isLoading ? <LoadingState /> : <ServerErrorNotice query={query} />}
      </ScrollBody>
    </Screen>
  );
}
