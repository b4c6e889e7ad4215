import { citedItems } from '@cbq/domain/boq/citing';
import { rowTitle } from '@cbq/domain/boq/outline';
import type { Boq } from '@cbq/domain/models';
import { compareText } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useRows } from '../core/useStore';
import { useOutlines } from './useOutline';

export interface ItemChoice {
  id: string;
  label: string;
  detail: string;
}

export const billName = ({ title, version }: Boq): string => (version > 1 ? `${title} v${version}` : title);

/** Every item of the active project. Its unit, section and, among several, its bill tell like items apart. */
export function useItemChoices(): ItemChoice[] {
  const bills = useRows('boqs');
  const outlines = useOutlines();
  return useMemo(
    () =>
      [...bills]
        .sort((a, b) => b.version - a.version || compareText(a.created_at, b.created_at))
        .flatMap((bill) => {
          const source = bills.length > 1 && billName(bill);
          const rows = outlines.get(bill.id)?.rows ?? [];
          const sections = new Map<string | null, string>(
            rows.filter(({ node }) => node.kind === 'section').map(({ node }) => [node.id, node.short_text]),
          );
          return citedItems(rows).map((row) => {
            const { id, unit, parent_id } = row.node;
            return {
              id,
              label: rowTitle(row),
              detail: [unit, sections.get(parent_id), source].filter(Boolean).join(' · '),
            };
          });
        }),
    [bills, outlines],
  );
}
