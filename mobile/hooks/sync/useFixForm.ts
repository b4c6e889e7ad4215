import { entityOf } from '@cbq/domain/models';
import { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Edit } from '@/services/store/editQueue';
import { fieldKind } from '@/services/store/fieldKinds';
import { type Step, withValues } from '@/services/store/steps';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

/** The fields that the user filled in by typing. */
export const typedFields = ({ action, values }: Step): string[] =>
  Object.keys(values).filter((field) => {
    const value = values[field];
    const filled = typeof value === 'string' && (value !== '' || action === 'change');
    return filled && !['link', 'choice'].includes(fieldKind(field));
  });

/** Other values for a refused edit's row, checked by its entity's schema. Saving sends the edit again. */
export function useFixForm(edit: Edit, step: Step): SchemaForm<Record<string, unknown>> {
  const workspace = useWorkspace();
  const fields = typedFields(step);
  const { shape } = entityOf(step.resource).row;
  const schema = z.object(Object.fromEntries(fields.map((field) => [field, shape[field] as z.ZodType])));
  const initial = Object.fromEntries(fields.map((field) => [field, step.values[field] as string]));
  return useSchemaForm<Record<string, unknown>>(schema, initial, (values) =>
    workspace.retry(edit.key, withValues(edit.change, step.id, schema.parse(values))),
  );
}
