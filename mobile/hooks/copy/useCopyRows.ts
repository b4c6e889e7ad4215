import { copyNodes } from '@cbq/domain/boq/copy';
import type { Place } from '@cbq/domain/boq/operations';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import { toggleTick } from '@cbq/domain/bring-in/ticks';
import { insertsAt, type Target } from '@cbq/domain/library/target';
import type { Cents } from '@cbq/domain/money';
import { canPrice } from '@cbq/domain/roles';
import { useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { asFailure } from '@/services/core/api';

import { useOutline } from '../boq/useOutline';
import { useActor } from '../core/useStore';
import { useTarget } from '../sheets/useTarget';

export interface CopyRows {
  ticked: ReadonlySet<string>;
  /** The ticked rows of the bill that is in view. */
  chosen: OutlineRow[];
  itemCount: number;
  sum: Cents;
  mayPrice: boolean;
  withPrices: boolean;
  target: Target;
  /** Why the last insert was refused. */
  problem: string | undefined;
  setTarget: (target: Target) => void;
  toggle: (id: string) => void;
  tickAll: (ticked: boolean) => void;
  setWithPrices: (withPrices: boolean) => void;
  /** One edit and one undo step. Returns the new top rows, unless it was refused. */
  insert: () => string[] | undefined;
}

export function useCopyRows(boqId: string, place: Place | undefined, rows: readonly OutlineRow[]): CopyRows {
  const { history, newId } = useWorkspace();
  const outline = useOutline(boqId);
  const mayPrice = canPrice(useActor());
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [wantsPrices, setWithPrices] = useState(true);
  const [problem, setProblem] = useState<string>();
  const withPrices = mayPrice && wantsPrices;
  const chosen = rows.filter(({ node }) => ticked.has(node.id));
  const items = chosen.filter(({ node }) => node.kind === 'item');
  const [target, setTarget] = useTarget(place, items.length < chosen.length);

  return {
    ticked,
    chosen,
    itemCount: items.length,
    sum: items.reduce((sum, { amount }) => sum + amount, 0n),
    mayPrice,
    withPrices,
    target,
    problem,
    setTarget,
    setWithPrices,
    toggle: (id) => setTicked((now) => toggleTick(rows, now, id)),
    tickAll: (all) => setTicked(new Set(all ? rows.map(({ node }) => node.id) : [])),
    insert() {
      const copies = copyNodes(
        chosen.map(({ node }) => node),
        { newId, withPrices, withNumbers: false },
      );
      const inserts = insertsAt(outline, target, copies, newId);
      try {
        history.perform(boqId, inserts);
        return inserts.flatMap(({ nodes }) => nodes).flatMap(({ id, parent_id }) => (parent_id ? [] : id));
      } catch (error) {
        // A notice would be hidden behind this screen.
        setProblem(asFailure(error, currentLanguage()).message);
        return undefined;
      }
    },
  };
}
