import { dayOf } from '@cbq/domain/days';
import { isPicture } from '@cbq/domain/documents';
import { ENTITIES } from '@cbq/domain/models';
import type { StoredDocument } from '@cbq/domain/models/document';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';

export function DocumentCard({
  row,
  onOpen,
}: {
  row: StoredDocument;
  onOpen: (row: StoredDocument) => void;
}): ReactNode {
  const format = useFormat();
  const item = useRow('boq-nodes', row.node_id);
  const size = `${format.decimal(Math.ceil(row.size / 1024))} kB`;
  return (
    <RecordCard title={row.name} onPress={() => onOpen(row)}>
      <InfoLine
        icon={isPicture(row.mime) ? 'image' : 'description'}
        text={`${format.day(dayOf(new Date(row.uploaded_at)))} · ${size}`}
      />
      <InfoLine icon="list-alt" text={useRow('boqs', row.boq_id)?.title} />
      <InfoLine icon="notes" text={item && ENTITIES['boq-nodes'].label(item)} />
      <InfoLine icon="business" text={useRow('partners', row.partner_id)?.name} />
    </RecordCard>
  );
}
