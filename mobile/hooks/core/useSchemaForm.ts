import type { FieldProblem } from '@cbq/domain/refusal';
import { problemsOf } from '@cbq/domain/validation';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { currentLanguage } from '@/locales';
import { asFailure } from '@/services/core/api';

export type SchemaForm<V extends FieldValues> = UseFormReturn<V> & {
  /** Checks the fields, then saves. A refusal is shown in the form, and what was typed stays. */
  submit: () => Promise<void>;
};

function errorsFrom<V extends FieldValues>(problems: FieldProblem[]): FieldErrors<V> {
  const errors = {};
  for (const { field, message } of problems)
    if (!get(errors, field)) set(errors, field, { type: 'rule', message });
  return errors;
}

/** A form checked by the same schema that the server uses. */
export function useSchemaForm<V extends FieldValues>(
  schema: z.ZodType<unknown, V>,
  defaultValues: DefaultValues<V>,
  save: (values: V) => unknown,
): SchemaForm<V> {
  const form = useForm<V>({
    defaultValues,
    resolver: (values) => {
      const { error } = schema.safeParse(values);
      return error
        ? { values: {}, errors: errorsFrom<V>(problemsOf(error, currentLanguage())) }
        : { values, errors: {} };
    },
  });

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const { message, details } = asFailure(error, currentLanguage());
      for (const problem of details) form.setError(problem.field as Path<V>, { message: problem.message });
      // A field's error has a `ref` when the form has that field, which then says it already.
      const said = details.some(
        (problem) => problem.message === message && form.getFieldState(problem.field as Path<V>).error?.ref,
      );
      if (!said) form.setError('root', { message });
    }
  });
  return { ...form, submit: () => submit() };
}
