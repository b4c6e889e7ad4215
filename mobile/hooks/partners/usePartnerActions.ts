import type { Row } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { goBack } from '@/utils/navigation';
import { showNotice } from '@/utils/notices';

import { attempt } from '../core/attempt';
import { useDeleteRow } from '../core/useDeleteRow';

interface PartnerActions {
  setArchived: (archived: boolean) => void;
  /** Asks first, and offers to archive a partner that is in use. */
  remove: () => Promise<void>;
}

export function usePartnerActions(partner: Row<'partners'>): PartnerActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const setArchived = (archived: boolean): void =>
    void attempt(() => workspace.update('partners', partner, { archived }));

  const deletePartner = useDeleteRow('partners', async ({ code, message: reason }) => {
    if (code !== 'in_use' || partner.archived) return showNotice(reason, { tone: 'danger' });
    const offer = { title: t('partners.inUseTitle'), message: t('partners.inUse', { reason }) };
    if (await confirm({ ...offer, confirmLabel: t('partners.archive') })) setArchived(true);
  });
  const remove = async (): Promise<void> => {
    if (await deletePartner(partner)) goBack();
  };
  return { setArchived, remove };
}
