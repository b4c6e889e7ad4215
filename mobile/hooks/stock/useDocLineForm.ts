import { type StockDoc, stockLine } from '@cbq/domain/models/stock';
import type { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';
import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

type TypedLine = z.input<typeof stockLine>;

/** Edits the line at `index`, or adds one past the end. */
export function useDocLineForm(
  doc: StockDoc,
  index: number,
): SchemaForm<TypedLine> & { remove: () => boolean } {
  const workspace = useWorkspace();
  const put = (...replacement: TypedLine[]): void => {
    const lines: TypedLine[] = [...doc.lines];
    lines.splice(index, 1, ...replacement);
    workspace.update('stock-docs', doc, { lines });
  };
  const form = useSchemaForm<TypedLine>(stockLine, doc.lines[index] ?? {}, (line) => put(line));
  return { ...form, remove: () => attempt(() => put()) };
}
