import { isPicture, nameParts } from '@cbq/domain/documents';
import type { StoredDocument } from '@cbq/domain/models/document';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useShareDownload } from '@/hooks/core/useShareDownload';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { DeleteButton } from '../form/DeleteButton';
import { FormSheet } from '../form/FormSheet';
import { Banner } from '../ui/Banner';
import { DocumentFields } from './DocumentFields';
import { Picture } from './Picture';

export function DocumentSheet({ row, onClose }: { row: StoredDocument; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('documents', row);
  const { share, busy, failure } = useShareDownload({ quiet: true });

  return (
    <FormSheet title={row.name} form={form} onClose={onClose}>
      {isPicture(row.mime) && <Picture row={row} />}
      <View style={layout.row}>
        <PushButton
          variant="tinted"
          icon="open-in-new"
          label={t('documents.openOrShare')}
          busy={busy}
          onPress={() => share(row.file_path, ...nameParts(row.name))}
          style={layout.fill}
        />
        <DeleteButton resource="documents" row={row} onDeleted={onClose} />
      </View>
      {failure && <Banner tone="danger" message={failure.message} />}
      <DocumentFields form={form} />
    </FormSheet>
  );
}
