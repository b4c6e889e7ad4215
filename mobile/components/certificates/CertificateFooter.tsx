import type { Certificate } from '@cbq/domain/models/certificate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CertificateActions } from '@/hooks/certificates/useCertificateActions';
import { useStatement } from '@/hooks/certificates/useStatement';
import { useFormat } from '@/hooks/core/useFormat';
import { useInvoiceFromCertificate } from '@/hooks/invoices/useInvoiceFromCertificate';

import { PushButton } from '../buttons/PushButton';
import { TotalLine } from '../data/TotalLine';
import { AppText } from '../ui/AppText';

interface CertificateFooterProps {
  certificate: Certificate;
  actions: CertificateActions;
}

/** The amount, and the certificate's next step for this role. */
export function CertificateFooter({
  certificate,
  actions: { busy, editable, approve },
}: CertificateFooterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { obstacles, total } = useStatement(certificate);
  const invoicing = useInvoiceFromCertificate(certificate);
  return (
    <>
      <TotalLine label={t('certificates.periodTotal')} value={format.euro(total)} />
      {approve && (
        <PushButton
          label={t('certificates.approve')}
          icon="verified"
          busy={busy}
          disabled={obstacles.length > 0}
          onPress={approve}
        />
      )}
      {editable && !approve && (
        <AppText variant="small" tone="neutral">
          {t('certificates.whoApproves')}
        </AppText>
      )}
      {invoicing.canCreate && (
        <PushButton label={t('certificates.createInvoice')} icon="receipt-long" onPress={invoicing.open} />
      )}
      {invoicing.invoice && (
        <PushButton
          label={t('certificates.openInvoice')}
          icon="receipt-long"
          variant="tinted"
          onPress={invoicing.open}
        />
      )}
    </>
  );
}
