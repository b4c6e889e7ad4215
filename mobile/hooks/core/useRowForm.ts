import { entityOf, type Resource, type Row, type RowInput } from '@cbq/domain/models';
import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from './useSchemaForm';

/** One form for creating and editing: it edits `row`, or without one creates a row under the returned `id`. */
export function useRowForm<R extends Resource>(
  resource: R,
  row: Row<R> | undefined,
  initial: Partial<RowInput<R>> = {},
  /** A rule that spans rows. It throws a `Refusal`, which the form shows. */
  check?: (row: Row<R>) => void,
): SchemaForm<RowInput<R>> & { id: string } {
  const workspace = useWorkspace();
  const entity = entityOf(resource);
  // The row as the form opened on it, so that fields which others change meanwhile are not sent back.
  const [opened] = useState(row);
  const [id] = useState(() => row?.id ?? workspace.newId());
  const [defaults] = useState(() => {
    const fields = Object.entries((entity.input as unknown as z.ZodObject).shape);
    const start: Record<string, unknown> = opened ?? initial;
    return Object.fromEntries(
      fields.map(([name, field]) => [name, name in start ? start[name] : field.safeParse(undefined).data]),
    );
  });

  const form = useSchemaForm(
    entity.input as z.ZodType<unknown, RowInput<R>>,
    defaults as DefaultValues<RowInput<R>>,
    (values) => {
      check?.({ ...entity.ownedDefaults(), ...opened, ...entity.input.parse(values), id } as Row<R>);
      return opened ? workspace.update(resource, opened, values) : workspace.create(resource, values, id);
    },
  );
  return { ...form, id };
}
