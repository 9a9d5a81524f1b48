import { useField } from '../../components/fields/Field.js';
import { TextField } from '../../components/fields/TextField.js';
import { Segments } from '../../components/Segments.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { listPastures } from '../../store/queries/animals.js';

/** A typed pasture name, with the pastures in use as one-tap choices. */
export function PastureField() {
  const field = useField({ name: 'pasture' });
  const { data: pastures = [] } = useHerdQuery(listPastures);
  const options = pastures.map((name) => ({ value: name, label: name }));
  return (
    <>
      <TextField name="pasture" />
      {options.length > 0 ? (
        <Segments
          label="Pastures in use"
          options={options}
          value={field.value}
          onChange={field.setValue}
        />
      ) : null}
    </>
  );
}
