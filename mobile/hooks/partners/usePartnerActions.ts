import type { Row } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { asFailure } from '@/services/core/api';
import { deleteNow } from '@/services/entities/team';
import { goBack } from '@/utils/navigation';
import { showNotice } from '@/utils/notices';

import { attempt } from '../core/attempt';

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

  // Only the server knows the tenders of every project, so it is asked while it is within reach.
  async function deletePartner(): Promise<void> {
    if (workspace.sync.failure) return workspace.remove('partners', partner.id);
    try {
      await workspace.online((api, key) => deleteNow(api, 'partners', partner, key));
    } catch (error) {
      if (!asFailure(error, currentLanguage()).unreachable) throw error;
      workspace.remove('partners', partner.id);
    }
  }

  async function remove(): Promise<void> {
    const title = t('common.deleteTitle', { name: partner.name });
    const question = {
      title,
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    try {
      await deletePartner();
      goBack('/partners');
    } catch (error) {
      const { code, message: reason } = asFailure(error, currentLanguage());
      if (code !== 'in_use' || partner.archived) return showNotice(reason, { tone: 'danger' });
      const offer = { title: t('partners.inUseTitle'), message: t('partners.inUse', { reason }) };
      if (await confirm({ ...offer, confirmLabel: t('partners.archive') })) setArchived(true);
    }
  }
  return { setArchived, remove };
}
