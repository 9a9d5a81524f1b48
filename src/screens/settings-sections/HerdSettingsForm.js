import { range } from 'es-toolkit';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { formatMonthName } from '../../herd/instants.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { useHerd } from '../../state/useSession.js';
import { saveHerdSettings } from '../../store/commands/herdSettings.js';
import { LastChange } from './LastChange.js';

const MONTH_OPTIONS = range(1, 13).map((month) => ({
  value: month,
  label: formatMonthName(month),
}));

export function HerdSettingsForm() {
  const herd = useHerd();
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'herds',
    recordId: herd.id,
    initialValues: herd,
    onSave: (input) => runCommand(saveHerdSettings, input),
  });
  return (
    <FormScreen title="Herd settings" state={state}>
      <TextField name="name" />
      <TextField name="defaultBreed" hint="Filled in for each new animal." />
      <ChoiceField
        name="seasonStartMonth"
        options={MONTH_OPTIONS}
        isDropdown
        hint="If you calve across New Year, choose a month before your first calves."
      />
      <TextField
        name="gestationDays"
        label="Gestation length (days)"
        hint="Moves every projected calving date."
      />
      <TextField
        name="weaningAgeDays"
        label="Weaning age (days)"
        hint="When a calf is ready to weigh. The 205-day formula does not change."
      />
      <TextField
        name="yearlingAgeDays"
        label="Yearling age (days)"
        hint="When a yearling is ready to weigh. The 365-day formula does not change."
      />
      <LastChange recordId={herd.id} replacesScreen />
    </FormScreen>
  );
}
