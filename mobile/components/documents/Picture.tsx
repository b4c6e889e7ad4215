import type { StoredDocument } from '@cbq/domain/models/document';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { usePicture } from '@/hooks/documents/usePicture';
import { palette, radius } from '@/styles/theme';

import { EmptyState } from '../ui/EmptyState';

/** It keeps its height while it loads, so that the buttons below stay under the thumb. */
export function Picture({ row }: { row: StoredDocument }): ReactNode {
  const { t } = useTranslation();
  const { uri, failed } = usePicture(row);
  if (uri)
    return <Image accessibilityLabel={row.name} source={{ uri }} resizeMode="contain" style={styles.frame} />;
  return (
    <View style={[styles.frame, styles.centred]}>
      {failed ? (
        <EmptyState icon="cloud-off" title={t('documents.noPicture')} hint={t('documents.noPictureHint')} />
      ) : (
        <ActivityIndicator size="large" color={palette.primary} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 280, borderRadius: radius.field, backgroundColor: palette.panel },
  centred: { justifyContent: 'center' },
});
