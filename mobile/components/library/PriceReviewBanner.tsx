import { priceChanges } from '@cbq/domain/library/price-review';
import type { Boq } from '@cbq/domain/models';
import { canPrice } from '@cbq/domain/roles';
import { useState, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutline } from '@/hooks/boq/useOutline';
import { useTable, useActor } from '@/hooks/core/useStore';

import { Banner } from '../ui/Banner';
import { PriceReviewSheet } from './PriceReviewSheet';

export function PriceReviewBanner({ boq }: { boq: Boq }): ReactNode {
  const { t } = useTranslation();
  const { rows } = useOutline(boq.id);
  const library = useTable('library-items');
  const allowed = canPrice(useActor()) && !boq.locked;
  const [open, setOpen] = useState(false);
  const changes = useMemo(() => (allowed ? priceChanges(rows, library) : []), [allowed, rows, library]);
  if (changes.length === 0) return null;

  return (
    <>
      <Banner
        icon="price-change"
        message={t('library.pricesDiffer', { total: changes.length })}
        action={{ label: t('library.review'), onPress: () => setOpen(true) }}
      />
      {open && <PriceReviewSheet boqId={boq.id} changes={changes} onClose={() => setOpen(false)} />}
    </>
  );
}
