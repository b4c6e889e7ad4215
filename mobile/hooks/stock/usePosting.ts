import { sameValue } from '@cbq/domain/collections';
import type { StockDoc } from '@cbq/domain/models/stock';
import { checkComplete } from '@cbq/domain/stock/drafts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { reverseStockDoc } from '@/services/entities/stock';
import { showNotice } from '@/utils/notices';

import { attempt } from '../core/attempt';
import { useOnlineAction } from '../core/useOnlineAction';

interface Posting {
  busy: boolean;
  /** Why the last try failed, until the document is edited. */
  problem: string | undefined;
  post: () => Promise<void>;
  reverse: () => Promise<void>;
}

export function usePosting(doc: StockDoc): Posting {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { busy, failure, run } = useOnlineAction({ quiet: true });
  const [tried, setTried] = useState<unknown>();
  const { id, number } = doc;
  const contents = [id, doc.status, doc.store_from, doc.lines];

  const post = async (): Promise<void> => {
    const question = {
      title: t('stock.postTitle'),
      message: t('stock.postMessage'),
      confirmLabel: t('stock.post'),
    };
    if (!attempt(() => checkComplete(doc)) || !(await confirm(question))) return;
    setTried(contents);
    const posted = await run((api, key) => api.post(id, key));
    if (posted) showNotice(t('stock.postedAs', { number: posted.number }));
  };

  const reverse = async (): Promise<void> => {
    const title = t('stock.reverseTitle', { number });
    const question = {
      title,
      message: t('stock.reverseMessage'),
      confirmLabel: t('stock.reverse'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    setTried(contents);
    const counter = await run((api, key) => reverseStockDoc(api, id, key));
    if (!counter) return;
    showNotice(t('stock.postedAs', { number: counter.number }));
    router.replace(`/stock-docs/${counter.id}`);
  };

  const shown = sameValue(tried, contents) ? failure : undefined;
  const reasons = shown && new Set([shown.message, ...shown.details.map(({ message }) => message)]);
  return { busy, problem: reasons && [...reasons].join('\n'), post, reverse };
}
