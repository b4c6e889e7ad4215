import { useEffect } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { useStableCallback } from './useStableCallback';

/** Calls `onSaved` once the form is saved, and after the render that lifts its guard against leaving. */
export function useWhenSaved<V extends FieldValues>(
  control: Control<V>,
  onSaved: () => void,
): { unsaved: boolean; busy: boolean } {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const finish = useStableCallback(onSaved);
  useEffect(() => {
    if (!isSubmitSuccessful) return;
    const timer = setTimeout(finish);
    return () => clearTimeout(timer);
  }, [isSubmitSuccessful, finish]);
  return { unsaved: isDirty && !isSubmitSuccessful, busy: isSubmitting || isSubmitSuccessful };
}
