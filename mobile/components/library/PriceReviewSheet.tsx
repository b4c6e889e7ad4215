import { rowTitle } from '@cbq/domain/boq/outline';
import type { PriceChange } from '@cbq/domain/library/price-review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useOutline } from '@/hooks/boq/useOutline';
import { attempt } from '@/hooks/core/attempt';
import { useFormat } from '@/hooks/core/useFormat';
import { useTicks } from '@/hooks/library/useTicks';

import { PushButton } from '../buttons/PushButton';
import { TotalLine } from '../data/TotalLine';
import { Sheet } from '../dialogs/Sheet';
import { TickList } from './TickList';

interface PriceReviewProps {
  boqId: string;
  changes: PriceChange[];
  onClose: () => void;
}

export function PriceReviewSheet({ boqId, changes, onClose }: PriceReviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const workspace = useWorkspace();
  const { total } = useOutline(boqId);
  const ticks = useTicks(() => true);
  const chosen = changes.filter(({ id }) => ticks.has(id));
  const difference = chosen.reduce((sum, { effect }) => sum + effect, 0n);
  const signed = (cents: bigint): string => `${cents > 0n ? '+' : ''}${format.euro(cents)}`;
  const rows = changes.map(({ id, row, price, effect }) => ({
    id,
    label: rowTitle(row),
    hint: `${format.euro(row.node.unit_price)} → ${format.euro(price)} (${signed(effect)})`,
  }));
  const apply = (): void => {
    const updates = chosen.map(({ id, price }) => ({
      type: 'update' as const,
      id,
      fields: { unit_price: price },
    }));
    if (attempt(() => workspace.history.perform(boqId, updates))) onClose();
  };
  const footer = (
    <>
      <TotalLine minor label={t('library.effect')} value={signed(difference)} />
      <TotalLine label={t('library.newTotal')} value={format.euro(total + difference)} />
      <PushButton
        label={`${t('library.apply')} (${chosen.length})`}
        disabled={chosen.length === 0}
        onPress={apply}
      />
    </>
  );

  return (
    <Sheet tall title={t('library.reviewTitle')} onClose={onClose} footer={footer}>
      <TickList rows={rows} ticks={ticks} />
    </Sheet>
  );
}
