import type { Row } from '@cbq/domain/models';
import { compareText } from '@cbq/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanWrite, useProjectId, useRows, useTable } from '@/hooks/core/useStore';
import { useBidders } from '@/hooks/tenders/useBidders';

import { CardList } from '../data/CardList';
import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { statusPill } from './pills';
import { TenderFacts } from './TenderFacts';

function TenderCard({ tender }: { tender: Row<'tenders'> }): ReactNode {
  const { t } = useTranslation();
  const count = useBidders(tender.id).length;
  return (
    <RecordCard
      title={tender.title}
      status={statusPill(t, tender)}
      onPress={() => router.push(`/projects/${tender.project_id}/tenders/${tender.id}`)}
    >
      <TenderFacts tender={tender} />
      <InfoLine icon="groups" text={t('tenders.bidderCount', { count })} />
    </RecordCard>
  );
}

/** The project's tenders, bill by bill. */
export function TenderList(): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectId();
  const bills = useTable('boqs');
  const billOf = ({ boq_id }: Row<'tenders'>): string =>
    `${bills.get(boq_id)?.title} ${bills.get(boq_id)?.version}`;
  const tenders = [...useRows('tenders')].sort(
    (a, b) => compareText(billOf(a), billOf(b)) || compareText(a.title, b.title),
  );
  const canCreate = useCanWrite('tenders') && bills.size > 0;
  return (
    <CardList
      items={tenders}
      renderCard={(tender) => <TenderCard tender={tender} />}
      empty={{
        icon: 'gavel',
        title: t('tenders.empty'),
        hint: t(bills.size > 0 ? 'tenders.emptyHint' : 'tenders.needsBill'),
      }}
      add={
        canCreate && {
          label: t('tenders.new'),
          onPress: () => router.push(`/projects/${projectId}/tenders/create`),
        }
      }
    />
  );
}
