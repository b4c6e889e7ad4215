import type { Operation, OperationInput } from '@cbq/domain/boq/operations';
import type { AnyRow } from '@cbq/domain/models';

export interface EditNotes {
  /** Names the feature that takes the edit back if it is refused. */
  origin?: string;
  /** The row as a form showed it, which the store may have moved on from. */
  opened?: AnyRow;
}

type Send = (boqId: string, operations: OperationInput[], notes?: EditNotes) => Operation[];

const STEPS_KEPT = 200;

/** Each bill's undo and redo. A step is the batch that reverses an edit, and is sent like any other. */
export class BoqHistory {
  private readonly stacks = new Map<string, Record<'undo' | 'redo', Operation[][]>>();

  constructor(
    private readonly send: Send,
    private readonly notify: () => void,
  ) {}

  /** Edits the bill as one undoable step. Throws a `Refusal`. */
  perform(boqId: string, operations: OperationInput[], notes?: EditNotes): void {
    this.record(boqId, this.send(boqId, operations, notes));
  }

  /** For a change that the server made itself, such as an import. */
  record(boqId: string, reversal: Operation[]): void {
    this.stacks.set(boqId, { undo: [...this.of(boqId).undo.slice(1 - STEPS_KEPT), reversal], redo: [] });
    this.notify();
  }

  can(direction: 'undo' | 'redo', boqId: string): boolean {
    return this.of(boqId)[direction].length > 0;
  }

  /** Returns the batch that was applied. A step that others have made impossible is dropped, and throws. */
  step(direction: 'undo' | 'redo', boqId: string): Operation[] {
    const stacks = this.of(boqId);
    const batch = stacks[direction].pop() ?? [];
    try {
      if (batch.length > 0) stacks[direction === 'undo' ? 'redo' : 'undo'].push(this.send(boqId, batch));
    } finally {
      this.notify();
    }
    return batch;
  }

  private of(boqId: string): Record<'undo' | 'redo', Operation[][]> {
    return this.stacks.get(boqId) ?? { undo: [], redo: [] };
  }
}
