import { nameParts } from '@cbq/domain/documents';
import type { StoredDocument } from '@cbq/domain/models/document';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useRowForm } from '@/hooks/core/useRowForm';
import { useShareDownload } from '@/hooks/core/useShareDownload';
import { usePicture } from '@/hooks/documents/usePicture';
import { layout, palette, radius } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { FormSheet } from '../form/FormSheet';
import { Banner } from '../ui/Banner';
import { DocumentFields } from './DocumentFields';

export function DocumentSheet({ row, onClose }: { row: StoredDocument; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('documents', row);
  const uri = usePicture(row);
  const { share, busy, failure } = useShareDownload({ quiet: true });
  const deleteDocument = useDeleteRow('documents');

  return (
    <FormSheet title={row.name} form={form} onClose={onClose}>
      {!!uri && (
        <Image accessibilityLabel={row.name} source={{ uri }} resizeMode="contain" style={styles.picture} />
      )}
      <View style={layout.row}>
        <PushButton
          variant="tinted"
          icon="open-in-new"
          label={t('documents.openOrShare')}
          busy={busy}
          onPress={() => share(row.file_path, ...nameParts(row.name))}
          style={layout.fill}
        />
        <IconButton
          icon="delete-outline"
          label={t('common.delete')}
          color={palette.dangerDark}
          onPress={async () => (await deleteDocument(row)) && onClose()}
        />
      </View>
      {failure && <Banner tone="danger" message={failure.message} />}
      <DocumentFields form={form} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  picture: { height: 280, borderRadius: radius.field, backgroundColor: palette.panel },
});
