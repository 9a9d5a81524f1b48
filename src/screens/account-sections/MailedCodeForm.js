import { Button } from '../../components/Button.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { Text } from '../../components/Text.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../herd/accounts.js';

/**
 * `state` is from `useMailedCodeForm`. `children` are the first step's fields, and
 * `secondStepFields` follow the code.
 */
export function MailedCodeForm({ title, submitLabel, state, secondStepFields, children }) {
  const { recipient, resending } = state;
  if (!recipient) {
    return (
      <FormScreen title={title} submitLabel="Send code" submitIcon="email" state={state}>
        {children}
      </FormScreen>
    );
  }
  return (
    <FormScreen key="code" title={title} submitLabel={submitLabel} state={state}>
      <Text>
        We sent an e-mail to <Text variant="strong">{recipient}</Text>. If it is not there in a
        minute, look in your junk mail.
      </Text>
      <TextField
        name="code"
        label="Code"
        hint={`${CODE_LENGTH} digits, good for ${CODE_LIFETIME_MINUTES} minutes.`}
        type="integer"
        autoComplete="one-time-code"
        autoFocus
      />
      {secondStepFields}
      <Button
        label="Send a new code"
        variant="plain"
        isBusy={resending.isBusy}
        onPress={resending.runAction}
      />
    </FormScreen>
  );
}
