import { seriesOf } from '@cbq/domain/certificates/periods';
import { totalOf } from '@cbq/domain/certificates/statement';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useCanWrite, useRows } from '@/hooks/core/useStore';

import { CardList } from '../data/CardList';
import { SummaryStrip } from '../data/SummaryStrip';
import { CertificateCard } from './CertificateCard';
import { PeriodSheet } from './PeriodSheet';

export function CertificateList(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const bills = useRows('boqs');
  const rows = useRows('certificates');
  const canAdd = useCanWrite('certificates') && bills.length > 0;
  const [adding, setAdding] = useState(false);
  const certificates = useMemo(() => bills.flatMap(({ id }) => seriesOf(rows, id).reverse()), [bills, rows]);
  const approved = useMemo(() => rows.reduce((sum, { lines }) => sum + totalOf(lines), 0n), [rows]);
  const summary = (
    <SummaryStrip figures={[{ label: t('certificates.approvedSoFar'), value: format.euro(approved) }]} />
  );

  return (
    <>
      <CardList
        items={certificates}
        header={certificates.length > 0 ? summary : undefined}
        renderCard={(certificate) => (
          <CertificateCard certificate={certificate} namesBill={bills.length > 1} />
        )}
        empty={{
          icon: 'fact-check',
          title: t('certificates.noCertificates'),
          hint: t(bills.length > 0 ? 'certificates.noCertificatesHint' : 'certificates.needsBill'),
        }}
        add={canAdd && { label: t('certificates.newCertificate'), onPress: () => setAdding(true) }}
      />
      {adding && <PeriodSheet onClose={() => setAdding(false)} />}
    </>
  );
}
