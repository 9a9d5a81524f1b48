import { mapValues } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmit } from '../../state/useSubmit.js';
import { ValidationError } from '../../store/errors.js';

/** `FormScreen` state for a form that calls the API. `onSubmit` gets the values parsed by `schema`. */
export function useAccountForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ defaultValues });
  const submission = useSubmit(form, (values) => {
    const { data, error } = schema.safeParse(values);
    if (!error) return onSubmit(data);
    throw new ValidationError(mapValues(z.flattenError(error).fieldErrors, ([message]) => message));
  });
  return { form, ...submission };
}
