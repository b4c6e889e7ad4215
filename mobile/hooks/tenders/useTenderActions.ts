import type { Row, RowInput } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { type Question, useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { biddersSheetPath } from '@/services/entities/tenders';

import { attempt } from '../core/attempt';
import { useShareDownload } from '../core/useShareDownload';
import type { Bid } from './useComparison';

interface TenderActions extends Record<'close' | 'reopen' | 'withdraw' | 'shareSheet', () => unknown> {
  award: (bid: Bid) => unknown;
  sharing: boolean;
}

export function useTenderActions(tender: Row<'tenders'>): TenderActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const { share, busy } = useShareDownload();
  const change = async (fields: Partial<RowInput<'tenders'>>, question?: Question): Promise<void> => {
    if (!question || (await confirm(question))) attempt(() => workspace.update('tenders', tender, fields));
  };
  const about = (action: 'reopen' | 'withdraw'): Question => ({
    title: t(`tenders.${action}Title`),
    message: t(`tenders.${action}Message`),
    confirmLabel: t(`tenders.${action}`),
  });

  return {
    sharing: busy,
    shareSheet: () => share(biddersSheetPath(tender.id), tender.title, 'xlsx'),
    close: () => change({ status: 'closed' }),
    reopen: () => change({ status: 'open' }, about('reopen')),
    withdraw: () => change({ status: 'closed', awarded_partner_id: null }, about('withdraw')),
    award: ({ partnerId, name, missing }) => {
      const warning = missing > 0 ? `${t('tenders.awardIncomplete', { count: missing })} ` : '';
      return change(
        { status: 'awarded', awarded_partner_id: partnerId },
        {
          title: t('tenders.awardTitle', { name }),
          message: warning + t('tenders.awardMessage'),
          confirmLabel: t('tenders.award'),
        },
      );
    },
  };
}
