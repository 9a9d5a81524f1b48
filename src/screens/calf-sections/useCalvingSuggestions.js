import { union } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useHerdQuery } from '../../state/useHerdQuery.js';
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

/**
 * On a new calving, fills the fields that the user has not set whenever the cow or the date changes.
 * Returns the result of `getCalvingSuggestions`, or undefined while it loads.
 */
export function useCalvingSuggestions({ form, isNew }, breedingId) {
  const [damId, recipId, birthDate, isStillborn] = useWatch({
    control: form.control,
    name: ['damId', 'recipId', 'birthDate', 'isStillborn'],
  });
  const { data: suggestions, isCurrent } = useHerdQuery(getCalvingSuggestions, {
    damId,
    recipId,
    birthDate,
    breedingId,
  });
  const inputKey = JSON.stringify([damId, recipId, birthDate, isStillborn]);
  const appliedInputKey = useRef(inputKey);
  useEnteredFieldTracking(form, isNew);

  useEffect(() => {
    // A sync also reloads the query, and must not change a tag that the user has already read.
    if (!isNew || !isCurrent || appliedInputKey.current === inputKey) return;
    appliedInputKey.current = inputKey;
    const values = { ...suggestions.values };
    if (isStillborn) values.tag = null;
    if (damId && recipId) values.donorTag = null;
    const enteredFieldNames = form.getValues('enteredFieldNames') ?? [];
    for (const [name, value] of Object.entries(values)) {
      if (!enteredFieldNames.includes(name)) form.setValue(name, value);
    }
  }, [form, isNew, isCurrent, inputKey, suggestions, isStillborn, damId, recipId]);

  return suggestions;
}
