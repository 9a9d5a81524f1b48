import { useWatch } from 'react-hook-form';
import { CheckboxField } from '../../components/fields/CheckboxField.js';
import { ChoiceField } from '../../components/fields/ChoiceField.js';
import { DateField } from '../../components/fields/DateField.js';
import { LotField } from '../../components/fields/LotField.js';
import { SireField } from '../../components/fields/SireField.js';
import { TextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/Form.js';
import { FormLoader } from '../../components/FormLoader.js';
import { JOB_TYPES } from '../../herd/chute/jobs.js';
import { formatSeason } from '../../herd/seasons.js';
import { useCommand } from '../../state/useCommand.js';
import { useRecordForm } from '../../state/useRecordForm.js';
import { useHerd } from '../../state/useSession.js';
import { saveChuteJob } from '../../store/chute/jobCommands.js';
import { getChuteJobForm } from '../../store/chute/jobQueries.js';
import { TreatmentFields } from '../health-sections/TreatmentFields.js';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'cow', label: 'Cows' },
  { value: 'calf', label: 'Calves' },
  { value: 'bull', label: 'Bulls' },
];

function WeighingFields({ seasons }) {
  const herd = useHerd();
  const hasTreatment = useWatch({ name: 'hasTreatment' });
  const options = seasons.map((season) => ({ value: season, label: formatSeason(season, herd) }));
  return (
    <>
      <ChoiceField isDropdown name="season" label="Calf crop" options={options} />
      <CheckboxField name="hasTreatment" label="Also treat each calf" feature="health" />
      {hasTreatment ? <TreatmentFields /> : null}
    </>
  );
}

function ServiceFields() {
  const lotId = useWatch({ name: 'lotId' });
  return (
    <>
      <LotField />
      {lotId ? null : <SireField label="Sire" />}
      <TextField name="technician" label="Technician" type="text" />
    </>
  );
}

function JobFields({ jobType, data: { isStarted, seasons, pastures, initialValues }, navigation }) {
  const runCommand = useCommand();
  const state = useRecordForm({
    table: 'healthEvents',
    initialValues,
    onSave: ({ values }) => runCommand(saveChuteJob, { jobType, values }),
    onSaved: () => navigation.popTo('WorkCattle'),
  });
  const { label, weighing } = JOB_TYPES[jobType];
  const pastureOptions = [null, ...pastures].map((name) => ({
    value: name,
    label: name ?? 'All pastures',
  }));
  return (
    <FormScreen
      title={label}
      state={state}
      submitLabel={isStarted ? 'Continue' : 'Start'}
      submitIcon="play"
    >
      <DateField
        name="date"
        hint={isStarted ? 'Changes here apply from the next animal on.' : undefined}
      />
      {pastures.length > 0 ? (
        <ChoiceField isDropdown name="pasture" label="Pasture" options={pastureOptions} />
      ) : null}
      {weighing ? <WeighingFields seasons={seasons} /> : null}
      {jobType === 'ai' ? <ServiceFields /> : null}
      {jobType === 'treatment' ? (
        <>
          <ChoiceField name="kind" label="Animals" options={KIND_OPTIONS} />
          <TreatmentFields />
        </>
      ) : null}
    </FormScreen>
  );
}

/** What the whole day shares. */
export function ChuteJobForm({ route, navigation }) {
  const { jobType } = route.params;
  return (
    <FormLoader title={JOB_TYPES[jobType].label} query={getChuteJobForm} parameters={{ jobType }}>
      {(data) => <JobFields jobType={jobType} data={data} navigation={navigation} />}
    </FormLoader>
  );
}
