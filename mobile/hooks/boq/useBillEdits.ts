import type { OperationInput } from '@cbq/domain/boq/operations';
import type { Boq } from '@cbq/domain/models';
import { canPrice } from '@cbq/domain/roles';
import { useEffect } from 'react';
import { Platform } from 'react-native';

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

export function useBillEdits(boq: Boq): BillEdits {
  const { history } = useWorkspace();
  return {
    editable: useCanWrite('boq-nodes') && !boq.locked,
    mayPrice: canPrice(useActor()),
    canUndo: useStoreValue(() => history.can('undo', boq.id)),
    canRedo: useStoreValue(() => history.can('redo', boq.id)),
    perform: (operations) => operations.length === 0 || attempt(() => history.perform(boq.id, operations)),
    step: useStableCallback(
      (direction: 'undo' | 'redo') => void attempt(() => history.step(direction, boq.id)),
    ),
  };
}

/** Ctrl+Z and Ctrl+Shift+Z in a browser. A text field keeps its own undo. */
export function useUndoKeys(step: BillEdits['step'], active: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !active) return;
    const listen = (event: KeyboardEvent): void => {
      const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (typing || !(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'z') return;
      event.preventDefault();
      step(event.shiftKey ? 'redo' : 'undo');
    };
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [step, active]);
}
