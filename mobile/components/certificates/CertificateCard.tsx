import type { Certificate } from '@cbq/domain/models/certificate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { billName } from '@/hooks/boq/useItemChoices';
import { useHeading } from '@/hooks/certificates/useHeading';
import { useStatement } from '@/hooks/certificates/useStatement';
import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { TotalLine } from '../data/TotalLine';

export function CertificateCard({
  certificate,
  namesBill,
}: {
  certificate: Certificate;
  namesBill: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, project_id, boq_id } = certificate;
  const bill = useRow('boqs', boq_id);
  const { title, period, status } = useHeading(certificate);
  const { total } = useStatement(certificate);
  return (
    <RecordCard
      title={title}
      status={status}
      onPress={() => router.push(`/projects/${project_id}/certificates/${id}`)}
    >
      <InfoLine icon="date-range" text={period} />
      {namesBill && <InfoLine icon="list-alt" text={bill && billName(bill)} />}
      <TotalLine label={t('certificates.periodTotal')} value={format.euro(total)} />
    </RecordCard>
  );
}
