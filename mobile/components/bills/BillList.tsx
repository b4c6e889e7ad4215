import { compareBills } from '@cbq/domain/boq/order';
import type { Boq } from '@cbq/domain/models';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanWrite, useRows } from '@/hooks/core/useStore';

import { CardList } from '../data/CardList';
import { BillCard } from './BillCard';
import { BillSheet } from './BillSheet';

export function BillList(): ReactNode {
  const { t } = useTranslation();
  const bills = [...useRows('boqs')].sort(compareBills);
  const canCreate = useCanWrite('boqs');
  const [sheet, setSheet] = useState<{ bill?: Boq }>();
  return (
    <>
      <CardList
        items={bills}
        renderCard={(bill) => <BillCard bill={bill} onRename={() => setSheet({ bill })} />}
        empty={{
          icon: 'list-alt',
          title: t('detail.noBills'),
          hint: t(canCreate ? 'detail.noBillsHint' : 'detail.noBillsReadOnly'),
        }}
        add={canCreate && { label: t('detail.newBill'), onPress: () => setSheet({}) }}
      />
      {sheet && <BillSheet bill={sheet.bill} onClose={() => setSheet(undefined)} />}
    </>
  );
}
