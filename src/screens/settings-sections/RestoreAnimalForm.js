import { useForm } from 'react-hook-form';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../state/dialogs.js';
import { useCommand } from '../../state/useCommand.js';
import { useSubmit } from '../../state/useSubmit.js';
import { restoreRecord } from '../../store/commands/restoration.js';

/** Restores a deleted cow or bull whose tag another animal has taken since. */
export function RestoreAnimalForm({ route, navigation }) {
  const { id, table, reason } = route.params;
  const runCommand = useCommand();
  const form = useForm({ defaultValues: { tag: '' } });
  const submission = useSubmit(form, async (values) => {
    if (!(await runCommand(restoreRecord, { id, values }))) return;
    showToast(`Restored with tag ${values.tag}`);
    navigation.goBack();
  });
  return (
    <FormScreen
      title="Restore with a new tag"
      submitLabel="Restore"
      state={{ form, table, ...submission }}
    >
      <Notice>{reason}</Notice>
      <TextField name="tag" label="New tag" autoFocus />
    </FormScreen>
  );
}
