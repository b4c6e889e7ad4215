import type { Operation } from '@cbq/domain/boq/operations';
import type { Resource } from '@cbq/domain/models';
import type { RowWrite } from '@cbq/domain/sync';

import type { Change } from '../core/api';

/** What an edit does to one row, whether it is a bill's or any other. */
export interface Step {
  action: 'create' | 'change' | 'delete' | 'move' | 'restore';
  resource: Resource;
  id: string;
  values: Record<string, unknown>;
  base_rev?: number;
}

function writeStep(write: RowWrite): Step {
  if (write.method === 'delete') return { ...write, action: 'delete', values: {} };
  return { ...write, action: write.method === 'put' ? 'create' : 'change' };
}

function operationSteps(operation: Operation): Step[] {
  const resource = 'boq-nodes';
  switch (operation.type) {
    case 'update':
      return [{ ...operation, action: 'change', resource, values: operation.fields }];
    case 'insert':
    case 'restore': {
      const action = operation.type === 'insert' ? 'create' : 'restore';
      return operation.nodes.map((node) => ({ action, resource, id: node.id, values: node }));
    }
    case 'move':
    case 'delete':
      return operation.ids.map((id) => ({ action: operation.type, resource, id, values: {} }));
  }
}

export const stepsOf = (change: Change): Step[] =>
  change.type === 'rows' ? change.writes.map(writeStep) : change.operations.flatMap(operationSteps);

/** The change with other values for its row `id`. */
export function withValues(change: Change, id: string, values: Record<string, unknown>): Change {
  if (change.type === 'rows') {
    const writes = change.writes.map((write) =>
      write.id === id && write.method !== 'delete'
        ? { ...write, values: { ...write.values, ...values } }
        : write,
    );
    return { ...change, writes };
  }
  const operations = change.operations.map((operation): Operation => {
    if (operation.type === 'update' && operation.id === id)
      return { ...operation, fields: { ...operation.fields, ...values } };
    if (operation.type !== 'insert') return operation;
    return {
      ...operation,
      nodes: operation.nodes.map((node) => (node.id === id ? { ...node, ...values } : node)),
    };
  });
  return { ...change, operations };
}

/** The change with its rows going to the end of the bill, for when their section is gone. */
export function atEndOfBill(change: Change): Change {
  if (change.type === 'rows') return change;
  const operations = change.operations.map((operation) =>
    'parent_id' in operation ? { ...operation, parent_id: null, after_id: undefined } : operation,
  );
  return { ...change, operations };
}
