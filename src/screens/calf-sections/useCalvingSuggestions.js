import { union } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useQueryRunner } from '../../state/useQueryRunner.js';
import { getCalvingSuggestions } from '../../store/queries/calvingSuggestions.js';

/** Keeps the names of the fields that the user has set in a form value, so that a draft has them. */
function useEnteredFieldTracking(form, isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, type, values: { enteredFieldNames = [] } }) => {
        if (type !== 'change' || enteredFieldNames.includes(name)) return;
        form.setValue('enteredFieldNames', union(enteredFieldNames, [name]));
      },
    });
  }, [form, isEnabled]);
}

/** Identifies the form values on which the suggestions depend. */
function getInputKey({ damId, recipId, birthDate, isStillborn }) {
  return JSON.stringify([damId, recipId, birthDate, isStillborn]);
}

function applySuggestions(form, suggestions) {
  const { damId, recipId, isStillborn, enteredFieldNames = [] } = form.getValues();
  const values = { ...suggestions.values };
  if (isStillborn) values.tag = null;
  if (damId && recipId) values.donorTag = null;
  for (const [name, value] of Object.entries(values)) {
    if (!enteredFieldNames.includes(name)) form.setValue(name, value);
  }
}

/**
 * On a new calving, fills the fields that the user has not set whenever the cow or the date changes.
 * Returns the `breeding` behind the suggestions, and `getSettledValues`, which resolves to the
 * form's values once any suggestions that are still loading have been applied.
 */
export function useCalvingSuggestions({ form, isNew }, breedingId) {
  const runQuery = useQueryRunner();
  const [damId, recipId, birthDate, isStillborn] = useWatch({
    control: form.control,
    name: ['damId', 'recipId', 'birthDate', 'isStillborn'],
  });
  const parameters = { damId, recipId, birthDate, breedingId };
  const { data: suggestions, isCurrent } = useHerdQuery(getCalvingSuggestions, parameters);
  const inputKey = getInputKey({ ...parameters, isStillborn });
  const appliedInputKey = useRef(inputKey);
  useEnteredFieldTracking(form, isNew);

  useEffect(() => {
    // A sync also reloads the query, and must not change a tag that the user has already read.
    if (!isNew || !isCurrent || appliedInputKey.current === inputKey) return;
    appliedInputKey.current = inputKey;
    applySuggestions(form, suggestions);
  }, [form, isNew, isCurrent, inputKey, suggestions]);

  async function getSettledValues() {
    const values = form.getValues();
    if (getInputKey(values) !== appliedInputKey.current) {
      const currentSuggestions = await runQuery(getCalvingSuggestions, {
        ...values,
        breedingId,
      });
      applySuggestions(form, currentSuggestions);
    }
    return form.getValues();
  }

  return { breeding: suggestions?.breeding, getSettledValues };
}
