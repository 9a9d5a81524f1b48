import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { Text } from '../../components/Text.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { promoteCalf } from '../../store/commands/promotions.js';

/** Asks for the cow tag of a heifer whose calf tag is missing, or is already a cow's or a bull's. */
export function PromotionForm({ route }) {
  const { id, calfTag } = route.params;
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'calves',
    recordId: id,
    initialValues: { cowTag: '' },
    onSave: ({ values }) => runCommand(promoteCalf, { id, tag: values.cowTag }),
  });
  return (
    <FormScreen title="Add calf to cows list" state={state}>
      <Text>
        {calfTag ? `Tag ${calfTag} is already used in this herd.` : 'She has no tag yet.'} Give her
        a new one as a cow.
      </Text>
      <TextField name="cowTag" label="Her tag as a cow" type="tag" autoFocus />
    </FormScreen>
  );
}
