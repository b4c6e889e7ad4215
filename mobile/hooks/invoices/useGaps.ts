import { type Gap, gapsOf, operatorGaps } from '@cbq/domain/invoices/missing';
import { unitCoder } from '@cbq/domain/invoices/unit-codes';
import type { Invoice } from '@cbq/domain/models/invoice';
import { useMemo } from 'react';

import { useActor, useRow, useRows } from '../core/useStore';
import { useKpdCodes } from './useKpdCodes';

/** What keeps this user from issuing a draft, or from reversing an issued invoice. The server checks again. */
export function useGaps(invoice: Invoice): Gap[] {
  const { company_id, member_id } = useActor();
  const seller = useRow('companies', company_id);
  const operator = useRow('members', member_id);
  const buyer = useRow('partners', invoice.buyer_id);
  const units = useRows('units');
  const kpdCodes = useKpdCodes();

  return useMemo(() => {
    if (!seller || !operator) return [];
    if (invoice.status !== 'draft') return operatorGaps(operator);
    const known = kpdCodes && new Set(kpdCodes.map(({ code }) => code));
    const isKnownKpd = (code: string): boolean => known?.has(code) ?? true;
    return gapsOf(invoice, { seller, operator, buyer, isKnownKpd, unitCodeOf: unitCoder(units) });
  }, [invoice, seller, operator, buyer, units, kpdCodes]);
}
