import type { StockDocSummary } from '@cbq/domain/models/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useDocWords } from '@/hooks/stock/useDocWords';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';

const TONES = { draft: 'warning', posted: 'success', reversed: 'neutral', counter: 'neutral' } as const;

/** A document's card, in the list and at the top of its own screen. */
export function DocFacts({ doc, onPress }: { doc: StockDocSummary; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, stores, partner, project } = useDocWords()(doc);
  const standing = doc.reversed_by_id ? 'reversed' : doc.reverses_id ? 'counter' : doc.status;
  return (
    <RecordCard
      title={title}
      status={{ label: t(`stock.status_${standing}`), tone: TONES[standing] }}
      onPress={onPress}
    >
      <InfoLine icon="event" text={format.day(doc.date)} />
      <InfoLine icon="warehouse" text={stores} />
      <InfoLine icon="local-shipping" text={partner} />
      <InfoLine icon="apartment" text={project} />
    </RecordCard>
  );
}
