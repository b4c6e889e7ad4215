import type { NewNode } from '@cbq/domain/boq/operations';
import { type Basket, type BasketLine, rowOfLine, sumOfRows } from '@cbq/domain/library/basket';
import { insertsAt } from '@cbq/domain/library/target';
import type { Cents } from '@cbq/domain/money';
import { canPrice } from '@cbq/domain/roles';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { BASKET_ORIGIN, basketsOf } from '@/services/baskets';

import { useOutline } from '../boq/useOutline';
import { attempt } from '../core/attempt';
import { useFormat } from '../core/useFormat';
import { useActor, useStoreValue } from '../core/useStore';

export interface BasketState extends Basket {
  /** By line; undefined where the quantity or price cannot be read. */
  rows: (NewNode | undefined)[];
  sum: Cents;
  newTotal: Cents;
  change: (fields: Partial<Basket>) => void;
  changeLines: (update: (lines: BasketLine[]) => BasketLine[]) => void;
  /** One edit and one undo step. Returns the new rows' ids, or nothing if there was none to make. */
  insert: () => string[] | undefined;
}

export const useBasketSize = (boqId: string): number =>
  useStoreValue((workspace) => basketsOf(workspace).of(boqId).lines.length);

export function useBasket(boqId: string): BasketState {
  const workspace = useWorkspace();
  const baskets = basketsOf(workspace);
  const basket = useStoreValue(() => baskets.of(boqId));
  const outline = useOutline(boqId);
  const { language } = useFormat();
  const percent = canPrice(useActor()) ? basket.percent : null;
  const rows = useMemo(
    () => basket.lines.map((line) => rowOfLine(line, percent, language)),
    [basket.lines, percent, language],
  );
  const sum = sumOfRows(rows);
  const change: BasketState['change'] = (fields) => void baskets.change(boqId, () => fields);

  const insert = (): string[] | undefined => {
    const { store, history, newId } = workspace;
    if (!rows.every((row) => row !== undefined)) return undefined;
    const items = rows.filter(({ id }) => !store.table('boq-nodes').has(id));
    if (items.length === 0) return void change({ lines: [] });
    const categoryOf = (row: NewNode): string =>
      store.table('library-items').get(row.library_item_id ?? '')?.category ?? '';
    const inserts = insertsAt(outline, basket.target, items, newId, categoryOf);
    if (!attempt(() => history.perform(boqId, inserts, { origin: BASKET_ORIGIN }))) return undefined;
    change({ lines: [], target: { byCategory: basket.target.byCategory }, percent: null });
    return inserts.flatMap(({ nodes }) => nodes.map(({ id }) => id));
  };

  return {
    ...basket,
    rows,
    sum,
    newTotal: outline.total + sum,
    change,
    changeLines: (update) => void baskets.change(boqId, ({ lines }) => ({ lines: update(lines) })),
    insert,
  };
}
