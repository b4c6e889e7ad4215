import { nodePatch } from '@cbq/domain/boq/operations';
import { changedFields } from '@cbq/domain/collections';
import type { BoqNode } from '@cbq/domain/models';
import { useState } from 'react';
import type { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

/** Sends only what was changed here, so that others' edits to the row survive. */
export function useItemForm(node: BoqNode): SchemaForm<z.input<typeof nodePatch>> {
  const { history } = useWorkspace();
  const { id, boq_id, short_text, description, classification_code, spec } = node;
  const [opened] = useState({ short_text, description, classification_code, spec });
  return useSchemaForm<z.input<typeof nodePatch>>(nodePatch, opened, (values) => {
    const fields = changedFields(opened, values);
    if (Object.keys(fields).length > 0) history.perform(boq_id, [{ type: 'update', id, fields }]);
  });
}
