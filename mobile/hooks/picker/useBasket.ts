import type { NewNode } from '@cbq/domain/boq/operations';
import {
  amountOfRow,
  type Basket,
  type BasketLine,
  type Landing,
  landingOf,
  rowOfLine,
} from '@cbq/domain/library/basket';
import type { Cents } from '@cbq/domain/money';
import { canPrice } from '@cbq/domain/roles';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { BASKET_ORIGIN, basketsOf, EMPTY_BASKET } from '@/services/baskets';

import { useOutline } from '../boq/useOutline';
import { attempt } from '../core/attempt';
import { useFormat } from '../core/useFormat';
import { useActor, useStoreValue } from '../core/useStore';

export interface BasketState extends Basket {
  /** By line; undefined where the quantity cannot be read. */
  rows: (NewNode | undefined)[];
  sum: Cents;
  newTotal: Cents;
  landing: Landing;
  change: (fields: Partial<Basket>) => void;
  changeLines: (update: (lines: BasketLine[]) => BasketLine[]) => void;
  /** One edit and one undo step. Returns the new rows' ids, or nothing if there was none to make. */
  insert: () => string[] | undefined;
}

export function useBasket(boqId: string): BasketState {
  const workspace = useWorkspace();
  const baskets = basketsOf(workspace);
  const basket = useStoreValue(() => baskets.all?.[boqId] ?? EMPTY_BASKET);
  const outline = useOutline(boqId);
  const { language } = useFormat();
  const percent = canPrice(useActor()) ? basket.percent : null;
  const landing = useMemo(() => landingOf(outline, basket.target), [outline, basket.target]);
  const rows = basket.lines.map((line) => rowOfLine(line, percent, language));
  const sum = rows.reduce((total, row) => total + amountOfRow(row), 0n);
  const change: BasketState['change'] = (fields) => void baskets.change(boqId, () => fields);

  const insert = (): string[] | undefined => {
    const present = workspace.store.table('boq-nodes');
    if (!rows.every((row) => row !== undefined)) return undefined;
    const items = rows.filter(({ id }) => !present.has(id));
    if (items.length === 0) return void change({ lines: [] });
    const section = basket.newSection
      ? { id: workspace.newId(), kind: 'section' as const, short_text: basket.newSection }
      : undefined;
    const nodes = section ? [section, ...items.map((row) => ({ ...row, parent_id: section.id }))] : items;
    if (
      !attempt(() =>
        workspace.history.perform(boqId, [{ type: 'insert', ...landing.place, nodes }], BASKET_ORIGIN),
      )
    )
      return undefined;
    change({ lines: [], target: undefined, newSection: undefined, percent: null });
    return nodes.map(({ id }) => id);
  };

  return {
    ...basket,
    rows,
    sum,
    newTotal: outline.total + sum,
    landing,
    change,
    changeLines: (update) => void baskets.change(boqId, ({ lines }) => ({ lines: update(lines) })),
    insert,
  };
}
