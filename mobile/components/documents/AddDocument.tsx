import type { DocumentTags } from '@cbq/domain/models/document';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DocumentChoice, useDocumentChoice } from '@/hooks/documents/useDocumentChoice';
import { useUploadForm } from '@/hooks/documents/useUploadForm';

import { ActionMenu } from '../dialogs/ActionMenu';
import { FormSheet } from '../form/FormSheet';
import { UploadProgress } from '../ui/UploadProgress';
import { DocumentFields } from './DocumentFields';

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'photos', icon: 'photo-library' },
  { source: 'file', icon: 'attach-file' },
] as const;

interface UploadSheetProps {
  file: NonNullable<DocumentChoice['file']>;
  tags: Partial<DocumentTags>;
  onClose: () => void;
}

function UploadSheet({ file, tags, onClose }: UploadSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, progress } = useUploadForm(file, tags);
  return (
    <FormSheet title={t('documents.add')} saveLabel={t('documents.upload')} form={form} onClose={onClose}>
      <DocumentFields form={form} />
      {progress !== undefined && <UploadProgress working={t('documents.uploading')} share={progress} />}
    </FormSheet>
  );
}

/** Chooses and uploads a file. `children` draws what starts that. */
export function AddDocument({
  tags,
  children,
}: {
  tags: Partial<DocumentTags>;
  children: (start: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { file, choose, drop } = useDocumentChoice();
  const actions = SOURCES.map(({ source, icon }) => ({
    icon,
    label: t(`documents.from_${source}`),
    onPress: () => choose(source),
  }));
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <ActionMenu title={t('documents.add')} actions={actions} onClose={() => setAsking(false)} />}
      {file && <UploadSheet file={file} tags={tags} onClose={drop} />}
    </>
  );
}
