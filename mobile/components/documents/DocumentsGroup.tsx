import { documentsWith } from '@cbq/domain/documents';
import type { DocumentTags, StoredDocument } from '@cbq/domain/models/document';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRows } from '@/hooks/core/useStore';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { AppText } from '../ui/AppText';
import { AddDocument } from './AddDocument';
import { DocumentCard } from './DocumentCard';
import { DocumentSheet } from './DocumentSheet';

/** The documents of one item or partner, inside a screen that scrolls. */
export function DocumentsGroup({ tag }: { tag: Partial<DocumentTags> }): ReactNode {
  const { t } = useTranslation();
  const rows = documentsWith(useRows('documents'), tag);
  const [opened, open] = useState<StoredDocument>();
  return (
    <View style={layout.tightStack}>
      {rows.map((row) => (
        <DocumentCard key={row.id} row={row} onOpen={open} />
      ))}
      {rows.length === 0 && <AppText tone="neutral">{t('documents.empty')}</AppText>}
      <AddDocument tags={tag}>
        {(start) => (
          <PushButton variant="tinted" icon="attach-file" label={t('documents.add')} onPress={start} />
        )}
      </AddDocument>
      {opened && <DocumentSheet row={opened} onClose={() => open(undefined)} />}
    </View>
  );
}
