import { cellText, readCell } from '@cbq/domain/boq/cells';
import { newNode, type NodePatch, type Place } from '@cbq/domain/boq/operations';
import { isZero } from '@cbq/domain/decimal';
import type { BoqNode } from '@cbq/domain/models';
import { nodeContent } from '@cbq/domain/models/boq';
import { optionalMoney } from '@cbq/domain/models/fields';
import { NO_PRICE } from '@cbq/domain/money';
import { useState } from 'react';
import { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';
import { newId } from '@/utils/ids';

import { useFormat } from '../core/useFormat';
import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

/** A row to change, or the kind and place of a new one. */
export type NodeSubject = { node: BoqNode } | { kind: BoqNode['kind']; place: Place };

interface NodeValues {
  number?: string | null;
  short_text?: string | null;
  unit?: string | null;
  /** As typed: a figure or a formula. */
  quantity: string;
  unit_price?: string | null;
}

/** `onSaved` gets the added row, if any. */
export function useNodeForm(
  boqId: string,
  subject: NodeSubject,
  onSaved: (ids: string[]) => void,
): SchemaForm<NodeValues> {
  const { history } = useWorkspace();
  const { language } = useFormat();
  const [row] = useState(() =>
    'node' in subject ? subject.node : newNode.parse({ id: newId(), kind: subject.kind }),
  );
  const { number, short_text, unit } = nodeContent;
  const schema = z.object({
    number,
    short_text,
    unit,
    quantity: z.string().refine((text) => !!readCell(text, 'quantity', language), 'invalid_formula'),
    unit_price: optionalMoney,
  });
  const initial = {
    number: row.number,
    short_text: row.short_text,
    unit: row.unit,
    quantity: cellText(row, 'quantity', language),
    unit_price: isZero(row.unit_price) ? null : row.unit_price,
  };

  return useSchemaForm<NodeValues>(schema, initial, (values) => {
    const { quantity, unit_price, ...texts } = schema.parse(values);
    const typed = {
      ...texts,
      unit_price: unit_price ?? NO_PRICE,
      ...(quantity !== initial.quantity && readCell(quantity, 'quantity', language)),
    };
    if ('place' in subject) {
      history.perform(boqId, [{ type: 'insert', ...subject.place, nodes: [{ ...row, ...typed }] }]);
      return onSaved([row.id]);
    }
    // Only what changed is sent, so a colleague's edit of another field stays.
    const changed = Object.entries(typed).filter(([name, value]) => row[name as keyof NodePatch] !== value);
    if (changed.length > 0)
      history.perform(boqId, [{ type: 'update', id: row.id, fields: Object.fromEntries(changed) }], {
        opened: subject.node,
      });
    onSaved([]);
  });
}
