import { dayOf } from '@cbq/domain/days';
import { isPicture } from '@cbq/domain/documents';
import type { StoredDocument } from '@cbq/domain/models/document';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';

interface DocumentCardProps {
  row: StoredDocument;
  /** The title of the item that it is tagged to. */
  item?: string;
  onOpen: (row: StoredDocument) => void;
}

export function DocumentCard({ row, item, onOpen }: DocumentCardProps): ReactNode {
  const format = useFormat();
  const kilobytes = Math.ceil(row.size / 1024);
  const size = kilobytes < 1000 ? `${kilobytes} kB` : `${format.decimal((kilobytes / 1024).toFixed(1))} MB`;
  return (
    <RecordCard title={row.name} onPress={() => onOpen(row)}>
      <InfoLine
        icon={isPicture(row.mime) ? 'image' : 'description'}
        text={`${format.day(dayOf(new Date(row.uploaded_at)))} · ${size}`}
      />
      <InfoLine icon="list-alt" text={useRow('boqs', row.boq_id)?.title} />
      <InfoLine icon="notes" text={item} />
      <InfoLine icon="business" text={useRow('partners', row.partner_id)?.name} />
    </RecordCard>
  );
}
