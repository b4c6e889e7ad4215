import {
  type BasketLine,
  lineFrom,
  linesOfSet,
  priceText,
  sumOfRows,
  typedShare,
} from '@cbq/domain/library/basket';
import type { LibraryItem, LibrarySet } from '@cbq/domain/models';
import type { Cents } from '@cbq/domain/money';
import { unifyUnit } from '@cbq/domain/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/utils/ids';

import { useFormat } from '../core/useFormat';
import { useStableCallback } from '../core/useStableCallback';
import { useTable } from '../core/useStore';
import type { BasketState } from './useBasket';

export interface TypedFigure {
  text: string;
  onType: (text: string) => void;
}

/** The line, or the set, whose quantity is being typed. */
export interface Measured {
  key: string;
  /** The id of the library item or the set. */
  source: string | null;
  title: string;
  unit: string;
  quantity: TypedFigure;
  /** A set has no price of its own. */
  price?: TypedFigure;
  amount: Cents;
  /** What the line before has, where the units agree. */
  previous?: string;
  remove: () => void;
}

export interface Measuring {
  measured: Measured | undefined;
  problem: string | undefined;
  pick: (item: LibraryItem) => void;
  pickSet: (set: LibrarySet) => void;
  /** Opens a line for its quantity, or with nothing closes the open one. */
  measure: (lineId?: string) => void;
}

interface Open {
  lineIds: string[];
  set?: LibrarySet & { typed: string };
  problem?: string;
}

/** What is tapped is in the basket at once, so that whatever happens next keeps it. */
export function useMeasuring(basket: BasketState): Measuring {
  const { t } = useTranslation();
  const { language } = useFormat();
  const items = useTable('library-items');
  const [{ lineIds, set, problem }, setOpen] = useState<Open>({ lineIds: [] });

  const isOpen = ({ node }: BasketLine): boolean => lineIds.includes(node.id);
  const revise = (fields: (part: number) => Partial<BasketLine>): void =>
    basket.changeLines((lines) =>
      lines.map((line) => (isOpen(line) ? { ...line, ...fields(lineIds.indexOf(line.node.id)) } : line)),
    );

  function measuredNow(): Measured | undefined {
    const at = basket.lines.findIndex(isOpen);
    const [line, before] = [basket.lines[at], basket.lines[at - 1]];
    if (!line) return undefined;
    const { id, library_item_id, short_text } = line.node;
    const unit = set?.unit ?? line.node.unit;
    const common = {
      key: id,
      unit,
      amount: sumOfRows(basket.rows.filter((row) => row && lineIds.includes(row.id))),
      previous: before && unifyUnit(before.node.unit) === unifyUnit(unit) ? before.typed : undefined,
      remove: () => basket.changeLines((lines) => lines.filter((other) => !isOpen(other))),
    };
    if (set) {
      const onType = (typed: string): void => {
        setOpen({ lineIds, set: { ...set, typed } });
        revise((part) => ({ typed: typedShare(typed, set.lines[part]?.factor ?? '0', language) }));
      };
      return { ...common, source: set.id, title: set.name, quantity: { text: set.typed, onType } };
    }
    return {
      ...common,
      source: library_item_id,
      title: short_text,
      quantity: { text: line.typed, onType: (typed) => revise(() => ({ typed })) },
      price: { text: priceText(line, language), onType: (typedPrice) => revise(() => ({ typedPrice })) },
    };
  }
  const measured = measuredNow();

  function add(source: string, added: BasketLine[] | undefined, set?: Open['set']): void {
    // A double tap is one choice.
    if (source === measured?.source) return;
    if (!added) return setOpen({ lineIds: [], problem: t('picker.setBroken') });
    basket.changeLines((lines) => [...lines, ...added]);
    setOpen({ lineIds: added.map(({ node }) => node.id), set });
  }

  return {
    measured,
    problem,
    pick: useStableCallback((item: LibraryItem) => add(item.id, [lineFrom(item, newId())])),
    pickSet: useStableCallback((chosen: LibrarySet) =>
      add(chosen.id, linesOfSet(chosen, items, newId), { ...chosen, typed: '' }),
    ),
    measure: useStableCallback((lineId?: string) => {
      if (lineId || lineIds.length > 0 || problem) setOpen({ lineIds: lineId ? [lineId] : [] });
    }),
  };
}
