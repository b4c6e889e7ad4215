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
  const [opened] = useState(node);
  const { id, boq_id, short_text, description, classification_code, spec } = opened;
  return useSchemaForm<z.input<typeof nodePatch>>(
    nodePatch,
    { short_text, description, classification_code, spec },
    (values) => {
      const fields = changedFields(opened, values);
      if (Object.keys(fields).length > 0)
        history.perform(boq_id, [{ type: 'update', id, fields }], { opened });
    },
  );
}
