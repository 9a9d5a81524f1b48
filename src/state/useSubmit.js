import { useRef, useState } from 'react';
import { ignoreSecondTap } from './doubleTaps.js';
import { useErrorDescriber } from './useCommand.js';

// Most local saves and queries end sooner, and a spinner would only flash and delay them.
export const BUSY_DELAY_MS = 150;

/**
 * Wraps `onSubmit(values)` for a react-hook-form `form`: a second tap during a submit is ignored,
 * and a thrown error is shown under its fields, or above the button when it has none on screen.
 */
export function useSubmit(form, onSubmit) {
  const describeError = useErrorDescriber();
  const isSubmittingRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function showError(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? { form: describeError(error) });
    for (const [fieldName, message] of fieldErrors) {
      form.setError(fieldName in form.getValues() ? fieldName : 'root', { message });
    }
  }

  async function submit(...extraArguments) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    ignoreSecondTap();
    const busyTimer = setTimeout(() => setIsSubmitting(true), BUSY_DELAY_MS);
    // Clearing renders every field again.
    if (Object.keys(form.getErrors()).length > 0) form.clearErrors();
    try {
      await onSubmit(form.getValues(), ...extraArguments);
    } catch (error) {
      showError(error);
    }
    clearTimeout(busyTimer);
    isSubmittingRef.current = false;
    setIsSubmitting(false);
  }

  return { submit, isSubmitting };
}
