import { useState } from 'react';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { ACCOUNT_SCHEMAS } from '../../herd/accounts.js';
import { createId } from '../../herd/ids.js';
import { parseRecordInput } from '../../herd/validation.js';
import { useAccount, useSessionActions } from '../../state/useSession.js';
import { useAccountForm } from './useAccountForm.js';

/** `introduction` is shown above the fields, and `children` below them. */
export function NewHerdForm({ title, introduction, children }) {
  const { client } = useAccount();
  const { openNewHerd } = useSessionActions();
  // A fixed id makes a retry after a lost reply return the same herd.
  const [id] = useState(createId);
  const state = useAccountForm({
    schema: ACCOUNT_SCHEMAS.newHerd,
    defaultValues: { name: '', defaultBreed: '' },
    async onSubmit(values) {
      const { herd } = await client.callApi('createHerd', {
        ...parseRecordInput('herds', values),
        id,
      });
      await openNewHerd(herd);
    },
  });
  return (
    <FormScreen title={title} submitLabel="Create herd" state={{ ...state, table: 'herds' }}>
      {introduction}
      <TextField name="name" autoFocus={!introduction} />
      <TextField
        name="defaultBreed"
        hint="Optional. New animals start with it."
        onSubmitEditing={state.submit}
      />
      {children}
    </FormScreen>
  );
}

export function CreateHerd() {
  return <NewHerdForm title="New herd" />;
}
