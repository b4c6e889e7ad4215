import type { StockDoc } from '@cbq/domain/models/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosting } from '@/hooks/stock/usePosting';

import { PushButton } from '../buttons/PushButton';
import { Banner } from '../ui/Banner';

/** Post for a draft, and Reverse once it is posted, under the reason why the last try failed. */
export function PostButton({ doc }: { doc: StockDoc }): ReactNode {
  const { t } = useTranslation();
  const { busy, problem, post, reverse } = usePosting(doc);
  return (
    <>
      {!!problem && <Banner tone="danger" message={problem} />}
      {doc.status === 'draft' ? (
        <PushButton label={t('stock.post')} icon="done-all" busy={busy} onPress={post} />
      ) : (
        <PushButton label={t('stock.reverse')} icon="undo" variant="tinted" busy={busy} onPress={reverse} />
      )}
    </>
  );
}
