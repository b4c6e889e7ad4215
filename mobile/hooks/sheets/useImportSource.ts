import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { currentLanguage } from '@/locales';
import { type PickedFile, pickFile } from '@/services/device/pickFile';
import { textFile } from '@/services/device/textFile';
import type { ImportRequest } from '@/services/entities/sheets';

/** Android gives a CSV file any of the last four. */
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/octet-stream',
];

export interface ImportSource {
  text: string;
  setText: (text: string) => void;
  /** Why nothing was sent. */
  problem: string | undefined;
  chooseFile: () => Promise<void>;
  readClipboard: () => Promise<void>;
  submitText: () => void;
}

/** Gets a file or pasted text, and hands it over as a request that leaves everything to be guessed. */
export function useImportSource(onRequest: (request: ImportRequest) => void): ImportSource {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  const offer = (file: PickedFile, encoding?: ImportRequest['encoding']): void => {
    const max = LIMITS.spreadsheetBytes;
    if ((file.size ?? 0) > max)
      return setProblem(new Refusal('spreadsheet_too_large', { max: max / 2 ** 20 }).text(currentLanguage()));
    setProblem(undefined);
    onRequest({ file, encoding, corrections: new Map(), recognise: true });
  };
  const offerText = (pasted: string): void => offer(textFile('pasted.txt', pasted), 'UTF-8');

  return {
    text,
    setText,
    problem,
    submitText: () => offerText(text),
    async chooseFile() {
      const file = await pickFile(SPREADSHEET_TYPES).catch(() => setProblem(t('common.cannotOpenFile')));
      if (file) offer(file);
    },
    async readClipboard() {
      // A browser may refuse, and iOS answers a refusal with empty text.
      const pasted = await getStringAsync().catch(() => '');
      if (pasted.trim()) offerText(pasted);
      else setProblem(t('sheets.clipboardEmpty'));
    },
  };
}
