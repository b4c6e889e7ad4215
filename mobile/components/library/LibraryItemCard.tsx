import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { useFormat } from '@/hooks/core/useFormat';
import { useCanWrite } from '@/hooks/core/useStore';
import { RecordCard } from '../data/RecordCard';
import { InfoLine } from '../data/InfoLine';
import { TotalLine } from '../data/TotalLine';
import type { ReactNode } from 'react';
import type { LibraryItem } from '@cbq/domain/models';

export function LibraryItemCard({ item }: { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const canEdit = useCanWrite('library-items');
  return (
    <RecordCard
      title={item.short_text}
      onPress={canEdit ? () => router.push(`/library/edit/${item.id}`) : undefined}
    >
      <InfoLine icon="folder-open" text={[item.code, item.category].filter(Boolean).join(' · ')} />
      <TotalLine
        minor
        label={item.unit}
        value={item.default_price ? format.euro(item.default_price) : t('library.noPrice')}
      />
    </RecordCard>
  );
}
