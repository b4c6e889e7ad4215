import { touchedIds } from '@cbq/domain/boq/editing';
import type { OperationInput } from '@cbq/domain/boq/operations';
import type { Boq } from '@cbq/domain/models';
import { canPrice } from '@cbq/domain/roles';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';
import { useStableCallback } from '../core/useStableCallback';
import { useActor, useCanWrite, useStoreValue } from '../core/useStore';

export interface BillEdits {
  editable: boolean;
  mayPrice: boolean;
  canUndo: boolean;
  canRedo: boolean;
  perform: (operations: OperationInput[]) => boolean;
  step: (direction: 'undo' | 'redo') => void;
}

/** `onStepped` gets the rows that an undo or redo changed, since they may be out of sight. */
export function useBillEdits(boq: Boq, onStepped: (ids: string[]) => void): BillEdits {
  const { history } = useWorkspace();
  return {
    editable: useCanWrite('boq-nodes') && !boq.locked,
    mayPrice: canPrice(useActor()),
    canUndo: useStoreValue(() => history.can('undo', boq.id)),
    canRedo: useStoreValue(() => history.can('redo', boq.id)),
    perform: (operations) => operations.length === 0 || attempt(() => history.perform(boq.id, operations)),
    step: useStableCallback(
      (direction: 'undo' | 'redo') =>
        void attempt(() => onStepped(touchedIds(history.step(direction, boq.id)))),
    ),
  };
}
