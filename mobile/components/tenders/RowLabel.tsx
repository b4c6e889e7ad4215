import { type BriefRow, titleOf } from '@cbq/domain/tenders/rows';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/core/useFormat';

import { AppText } from '../ui/AppText';

/** A section's title, or an item's over its quantity. A tap shows a long title whole. */
export function RowLabel({ row }: { row: BriefRow }): ReactNode {
  const format = useFormat();
  const [whole, setWhole] = useRecyclingState(false, [row.id]);
  const isItem = row.kind === 'item';
  return (
    <>
      <AppText
        variant="small"
        bold={!isItem}
        tone={isItem ? undefined : 'primary'}
        numberOfLines={whole ? undefined : isItem ? 3 : 2}
        onPress={() => setWhole(!whole)}
      >
        {titleOf(row)}
      </AppText>
      {isItem && (
        <AppText variant="caption" tone="neutral">
          {`${format.quantity(row.quantity)} ${row.unit}`}
        </AppText>
      )}
    </>
  );
}
