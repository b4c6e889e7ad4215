import type { Row } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';

import { InfoLine } from '../data/InfoLine';

export function TenderFacts({ tender }: { tender: Row<'tenders'> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const bill = useRow('boqs', tender.boq_id);
  const winner = useRow('partners', tender.awarded_partner_id);
  return (
    <>
      <InfoLine
        icon="list-alt"
        text={bill && `${bill.title} · ${t('detail.version', { version: bill.version })}`}
      />
      <InfoLine
        icon="event"
        text={tender.deadline && t('tenders.due', { day: format.day(tender.deadline) })}
      />
      <InfoLine icon="emoji-events" text={winner?.name} />
    </>
  );
}
