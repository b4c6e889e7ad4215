import type { DecimalMark } from '@cbq/domain/sheets/mapping';
import type { OfferImportResult } from '@cbq/domain/tenders/offer-import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { pickFile, type PickedFile } from '@/services/device/pickFile';
import { uploadOffer } from '@/services/entities/tenders';
import { showNotice } from '@/utils/notices';

import { type OnlineAction, useOnlineAction } from '../core/useOnlineAction';
import type { Bid } from './useComparison';

interface OfferImport extends Omit<OnlineAction, 'run'> {
  result: OfferImportResult | undefined;
  pick: () => Promise<void>;
  /** Sends the same file again, after a figure in it was found ambiguous. */
  retryWith: (mark: DecimalMark) => void;
  dismiss: () => void;
}

export function useOfferImport(tenderId: string, { partnerId, priced }: Bid): OfferImport {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, ...state } = useOnlineAction({ quiet: true });
  const [lastFile, setLastFile] = useState<PickedFile>();
  const [result, setResult] = useState<OfferImportResult>();

  const send = async (file: PickedFile, decimalMark?: DecimalMark): Promise<void> => {
    setLastFile(file);
    setResult(await run((api, key) => uploadOffer(api, { tenderId, partnerId, file, decimalMark }, key)));
  };
  const mayReplace = (): Promise<boolean> =>
    confirm({
      title: t('tenders.replaceTitle'),
      message: t('tenders.replaceMessage'),
      confirmLabel: t('tenders.replace'),
    });

  return {
    ...state,
    result,
    pick: async () => {
      const file = await pickFile().catch(() => showNotice(t('common.cannotOpenFile'), { tone: 'danger' }));
      if (file && (priced === 0 || (await mayReplace()))) await send(file);
    },
    retryWith: (mark) => void (lastFile && send(lastFile, mark)),
    dismiss: () => setResult(undefined),
  };
}
