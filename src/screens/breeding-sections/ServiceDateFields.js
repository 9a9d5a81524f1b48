import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/fields/DateField.js';
import { ProjectionPanel } from './ProjectionPanel.js';

export function ServiceDateFields() {
  const [method, date, exposureEnd] = useWatch({ name: ['method', 'date', 'exposureEnd'] });
  return (
    <>
      <DateField name="date" />
      {method === 'natural' ? (
        <DateField name="exposureEnd" blankLabel="One service" startDay={date} />
      ) : null}
      <ProjectionPanel method={method} date={date} exposureEnd={exposureEnd} />
    </>
  );
}
