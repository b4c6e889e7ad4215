import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useConfirm } from '@/context/ConfirmContext';
import { type PickedFile, pickFile } from '@/services/device/pickFile';
import { type PhotoSource, pickPhoto } from '@/services/device/pickPhoto';
import { showNotice } from '@/utils/notices';

import { useFormat } from '../core/useFormat';

type DocumentSource = 'file' | PhotoSource;

export interface DocumentChoice {
  file: PickedFile | undefined;
  choose: (source: DocumentSource) => Promise<void>;
  drop: () => void;
}

/** The file that is about to be uploaded. */
export function useDocumentChoice(): DocumentChoice {
  const { t } = useTranslation();
  const { language } = useFormat();
  const confirm = useConfirm();
  const [file, setFile] = useState<PickedFile>();

  async function pointToSettings(source: PhotoSource): Promise<void> {
    const question = { title: t(`documents.denied_${source}`), message: t('documents.deniedHint') };
    if (await confirm({ ...question, confirmLabel: t('documents.openSettings') }))
      await Linking.openSettings();
  }

  async function choose(source: DocumentSource): Promise<void> {
    const refuse = (message: string): undefined => void showNotice(message, { tone: 'danger' });
    const picked = await (source === 'file' ? pickFile() : pickPhoto(source)).catch(() =>
      refuse(t('documents.cannotPick')),
    );
    if (picked === 'denied') return pointToSettings(source as PhotoSource);
    if ((picked?.size ?? 0) <= LIMITS.documentBytes) return setFile(picked);
    refuse(new Refusal('document_too_large', { max: LIMITS.documentBytes / 2 ** 20 }).text(language));
  }
  return { file, choose, drop: () => setFile(undefined) };
}
