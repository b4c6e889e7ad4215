import { APPROVING_ROLES, canReopen } from '@cbq/domain/certificates/periods';
import type { Certificate } from '@cbq/domain/models/certificate';
import { type Cents, fromCents } from '@cbq/domain/money';
import { hasRole } from '@cbq/domain/roles';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { approveCertificate, reopenCertificate } from '@/services/entities/certificates';
import { goBack } from '@/utils/navigation';

import { useDeleteRow } from '../core/useDeleteRow';
import { useFormat } from '../core/useFormat';
import { useOnlineAction } from '../core/useOnlineAction';
import { useActor, useCanWrite } from '../core/useStore';
import { useSeries } from './useStatement';

/** False where the role or the certificate's state does not allow it. */
type Action = (() => Promise<void>) | false;

export interface CertificateActions {
  busy: boolean;
  editable: boolean;
  approve: Action;
  reopen: Action;
  remove: Action;
}

export function useCertificateActions(certificate: Certificate, total: Cents): CertificateActions {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const actor = useActor();
  const { busy, run } = useOnlineAction();
  const deleteRow = useDeleteRow('certificates');
  const { id, boq_id, number, status, period_to } = certificate;
  const series = useSeries(boq_id);
  const editable = useCanWrite('certificates') && status === 'draft';

  const approve = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('certificates.approveTitle', { number, amount: format.euro(total) }),
      message: t(number === 1 ? 'certificates.approveFirstMessage' : 'certificates.approveMessage', {
        day: format.day(period_to),
      }),
      confirmLabel: t('certificates.approve'),
    });
    if (agreed) await run((api, key) => approveCertificate(api, id, fromCents(total), key));
  };
  const reopen = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('certificates.reopenTitle', { number }),
      message: t('certificates.reopenMessage'),
      confirmLabel: t('certificates.reopen'),
    });
    if (agreed) await run((api, key) => reopenCertificate(api, id, key));
  };
  const remove = async (): Promise<void> => {
    if (await deleteRow(certificate, t('certificates.deleteDraftMessage'))) goBack();
  };

  return {
    busy,
    editable,
    approve: status === 'draft' && hasRole(actor, APPROVING_ROLES) && approve,
    reopen: actor.role === 'admin' && canReopen(series, certificate) && reopen,
    remove: editable && series.at(-1)?.id === id && remove,
  };
}
