import type { ImportTarget } from '@cbq/domain/sheets/mapping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { ImportSource } from '@/hooks/sheets/useImportSource';
import type { ImportWizardState } from '@/hooks/sheets/useImportWizard';

import { PushButton } from '../buttons/PushButton';
import { TextBox } from '../form/TextBox';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { PreviewFailure } from './PreviewFailure';
import { UploadProgress } from '../ui/UploadProgress';

export function FileStep({ into }: { into: ImportTarget }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="upload-file" title={t(`sheets.file_${into}`)} hint={t(`sheets.fileHint_${into}`)} />
  );
}

export function PasteStep({ source }: { source: ImportSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      multiline
      autoFocus={Platform.OS === 'web'}
      numberOfLines={12}
      autoCorrect={false}
      spellCheck={false}
      label={t('sheets.pasted')}
      hint={t('sheets.pasteHint')}
      value={source.text}
      onChange={source.setText}
    />
  );
}

export function SourceFooter({
  wizard,
  pasting,
}: {
  wizard: ImportWizardState;
  pasting: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { source, preview } = wizard;
  if (preview.progress !== undefined)
    return <UploadProgress share={preview.progress} working={t('sheets.reading')} />;
  return (
    <>
      {source.problem ? (
        <Banner tone="danger" message={source.problem} />
      ) : (
        <PreviewFailure preview={preview} />
      )}
      {!pasting ? (
        <PushButton label={t('sheets.chooseFile')} icon="folder-open" onPress={source.chooseFile} />
      ) : source.text.trim() ? (
        <PushButton label={t('sheets.next')} onPress={source.submitText} />
      ) : (
        <PushButton label={t('sheets.readClipboard')} icon="content-paste" onPress={source.readClipboard} />
      )}
    </>
  );
}
