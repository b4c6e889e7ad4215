import { amountOfRow, type BasketLine, lineFrom, linesOfSet } from '@cbq/domain/library/basket';
import type { LibraryUsage } from '@cbq/domain/library/usage';
import type { LibraryItem, Row } from '@cbq/domain/models';
import { NO_PRICE } from '@cbq/domain/money';
import { canPrice } from '@cbq/domain/roles';
import { readTypedQuantity } from '@cbq/domain/typed-number';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/utils/ids';

import { useFormat } from '../core/useFormat';
import { useStableCallback } from '../core/useStableCallback';
import { useActor, useTable } from '../core/useStore';
import type { BasketState } from './useBasket';

export interface Measuring {
  key: string;
  title: string;
  unit: string;
  typed: string;
  amount?: string;
  /** What the line before has, where the units agree. */
  previous?: string;
  /** The price that the line does not have: the last used, or the library's. */
  otherPrice?: { label: string; onPress: () => void };
  onType: (typed: string) => void;
  onNext: () => void;
}

interface PickerLoop {
  /** The line or set whose quantity is being typed. */
  measuring: Measuring | undefined;
  problem: string | undefined;
  pick: (item: LibraryItem) => void;
  pickSet: (set: Row<'library-sets'>) => void;
  /** Opens a line for its quantity, or with nothing closes the open one. */
  measure: (lineId?: string) => void;
}

/** A tapped item is in the basket at once, so that whatever happens next keeps it. */
export function usePickerLoop(
  basket: BasketState,
  usage: LibraryUsage,
  backToSearch: () => void,
): PickerLoop {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useTable('library-items');
  const mayPrice = canPrice(useActor());
  const [open, setOpen] = useState<{
    lineId?: string;
    set?: Row<'library-sets'>;
    typed?: string;
    problem?: string;
  }>({});
  const finish = (): void => {
    setOpen({});
    backToSearch();
  };

  function otherPrice({ node }: BasketLine): Measuring['otherPrice'] {
    const last = usage[node.library_item_id ?? '']?.last;
    const listed = items.get(node.library_item_id ?? '')?.default_price ?? NO_PRICE;
    if (!mayPrice || !last || last.unit_price === listed) return undefined;
    const unit_price = node.unit_price === last.unit_price ? listed : last.unit_price;
    const price = format.euro(unit_price);
    return {
      label:
        unit_price === listed
          ? t('picker.libraryPrice', { price })
          : t('picker.lastPrice', { price, project: last.project, date: format.day(last.date) }),
      onPress: () =>
        basket.changeLines((lines) =>
          lines.map((line) => (line.node.id === node.id ? { ...line, node: { ...node, unit_price } } : line)),
        ),
    };
  }

  function measuring(): Measuring | undefined {
    const { set, typed = '', lineId } = open;
    if (set) {
      const onNext = (): void => {
        const reading = readTypedQuantity(typed, format.language);
        const added = linesOfSet(
          set,
          'value' in reading ? reading.value : '0',
          items,
          newId,
          format.language,
        );
        if (!added) return setOpen({ problem: t('picker.setBroken') });
        basket.changeLines((lines) => [...lines, ...added]);
        finish();
      };
      return {
        key: set.id,
        title: set.name,
        unit: set.unit,
        typed,
        onType: (text) => setOpen({ set, typed: text }),
        onNext,
      };
    }
    const at = basket.lines.findIndex(({ node }) => node.id === lineId);
    const [line, before] = [basket.lines[at], basket.lines[at - 1]];
    return (
      line && {
        key: line.node.id,
        title: line.node.short_text,
        unit: line.node.unit,
        typed: line.typed,
        amount: format.euro(amountOfRow(basket.rows[at])),
        previous: before?.node.unit === line.node.unit ? before.typed : undefined,
        onType: (text) =>
          basket.changeLines((lines) =>
            lines.map((other) => (other.node.id === lineId ? { ...other, typed: text } : other)),
          ),
        onNext: finish,
        otherPrice: otherPrice(line),
      }
    );
  }

  const pick = useStableCallback((item: LibraryItem) => {
    const line = lineFrom(item, newId());
    basket.changeLines((lines) => [...lines, line]);
    setOpen({ lineId: line.node.id });
  });
  return {
    measuring: measuring(),
    problem: open.problem,
    pick,
    pickSet: (set) => setOpen({ set }),
    measure: (lineId) => setOpen({ lineId }),
  };
}
