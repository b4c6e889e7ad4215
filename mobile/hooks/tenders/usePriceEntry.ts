import type { Decimal } from '@cbq/domain/decimal';
import { optionalMoney } from '@cbq/domain/models/fields';
import { excerpt } from '@cbq/domain/sheets/grid';
import { type BriefRow, titleOf } from '@cbq/domain/tenders/rows';
import { problemsOf } from '@cbq/domain/validation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { showNotice } from '@/utils/notices';

import { attempt } from '../core/attempt';
import { useStableCallback } from '../core/useStableCallback';
import type { Bid } from './useComparison';
import type { OnTyped } from './useTypedBid';

interface PriceEntry {
  value: Decimal | null;
  /** What the totals count: the typed price while it is a number, and else the saved one. */
  price: Decimal | null;
  error: string | undefined;
  type: (value: Decimal | null) => void;
  /** Says whether nothing is left unsaved. */
  save: () => boolean;
}

/** One item's price while it is typed. It is also saved when its row scrolls away or the screen closes. */
export function usePriceEntry(tender_id: string, bid: Bid, item: BriefRow, onTyped: OnTyped): PriceEntry {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [draft, setDraft] = useState<{ value: Decimal | null; error?: string }>();
  // Enter and the blur that follows it both save before the next render.
  const saved = useRef(draft);
  const price = bid.priceOf(item.id);
  const typed = draft && optionalMoney.safeParse(draft.value).data;

  useEffect(() => {
    if (typed === undefined) return;
    onTyped({ item, price: typed });
    return () => onTyped(undefined);
  }, [item, typed, onTyped]);

  const save = (): boolean => {
    if (!draft || saved.current === draft) return true;
    const { data: unit_price, error } = optionalMoney.safeParse(draft.value);
    if (error) {
      setDraft({ ...draft, error: problemsOf(error, currentLanguage())[0]?.message });
      return false;
    }
    const offer = {
      tender_id,
      partner_id: bid.partnerId,
      node_id: item.id,
      unit_price,
      base_price: price ?? '',
      caption: excerpt(`${titleOf(item)} – ${bid.name}`, 90),
    };
    if (unit_price !== price && !attempt(() => workspace.create('offers', offer))) return false;
    saved.current = draft;
    setDraft(undefined);
    return true;
  };

  const leave = useStableCallback(() => {
    if (!save()) showNotice(t('tenders.notSaved', { item: titleOf(item) }), { tone: 'danger' });
  });
  useEffect(() => leave, [leave]);

  return {
    value: draft ? draft.value : price,
    price: typed === undefined ? price : typed,
    error: draft?.error,
    type: (value) => setDraft({ value }),
    save,
  };
}
