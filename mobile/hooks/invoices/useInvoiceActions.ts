import { today } from '@cbq/domain/days';
import { einvoiceTitle } from '@cbq/domain/invoices/file-name';
import type { Gap } from '@cbq/domain/invoices/missing';
import type { Invoice } from '@cbq/domain/models/invoice';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { reverseInvoice } from '@/services/entities/invoices';
import { showNotice } from '@/utils/notices';

import { useFormat } from '../core/useFormat';
import { useOnlineAction } from '../core/useOnlineAction';
import { useShareDownload } from '../core/useShareDownload';
import { useGaps } from './useGaps';

interface InvoiceActions {
  /** Empty until an action has run into them. Each leaves the list as it is fixed. */
  gaps: Gap[];
  /** How many times an action has. */
  stops: number;
  issuing: boolean;
  exporting: boolean;
  issue: () => Promise<void>;
  reverse: () => Promise<void>;
  exportFile: () => Promise<void>;
}

export function useInvoiceActions(invoice: Invoice): InvoiceActions {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const online = useOnlineAction();
  const download = useShareDownload();
  const gaps = useGaps(invoice);
  const [stops, setStops] = useState(0);
  const { id, number, status, due_date } = invoice;

  const isStopped = (): boolean => {
    if (gaps.length > 0) setStops(stops + 1);
    return gaps.length > 0;
  };

  const issue = async (): Promise<void> => {
    const pastDue = due_date && due_date < today() && t('invoices.pastDue', { day: format.day(due_date) });
    const message = [t('invoices.issueMessage'), pastDue].filter(Boolean).join(' ');
    const question = { title: t('invoices.issueTitle'), message, confirmLabel: t('invoices.issue') };
    if (isStopped() || !(await confirm(question))) return;
    const issued = await online.run((api, key) => api.issue(id, key));
    if (issued) showNotice(t('invoices.issued', { number: issued.number }));
  };

  const reverse = async (): Promise<void> => {
    const question = {
      title: t('invoices.reverseTitle', { number }),
      message: t('invoices.reverseMessage'),
      confirmLabel: t('invoices.reverse'),
      danger: true,
    };
    if (isStopped() || !(await confirm(question))) return;
    const reversal = await online.run((api, key) => reverseInvoice(api, id, key));
    if (reversal) router.replace(`/invoices/${reversal.id}`);
  };

  const exportFile = async (): Promise<void> => {
    if (status === 'draft' && isStopped()) return;
    await download.share(`/invoices/${id}/einvoice`, einvoiceTitle(invoice), 'xml');
  };

  return {
    gaps: stops > 0 ? gaps : [],
    stops,
    issuing: online.busy,
    exporting: download.busy,
    issue,
    reverse,
    exportFile,
  };
}
