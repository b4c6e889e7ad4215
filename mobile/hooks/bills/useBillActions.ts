import type { Boq } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createVersion } from '@/services/entities/boqs';
import { showNotice } from '@/utils/notices';

import { attempt } from '../core/attempt';
import { useOnlineAction } from '../core/useOnlineAction';

export function useBillActions(bill: Boq): Record<'lock' | 'unlock' | 'newVersion', () => unknown> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const online = useOnlineAction();
  const setLocked = (locked: boolean): boolean => attempt(() => workspace.update('boqs', bill, { locked }));

  return {
    lock: async () => {
      const title = t('detail.lockTitle', { name: bill.title });
      const message = t('detail.lockMessage', { version: bill.version });
      if (await confirm({ title, message, confirmLabel: t('detail.lock') })) setLocked(true);
    },
    unlock: () => setLocked(false),
    newVersion: async () => {
      const copy = await online.run((api, key) => createVersion(api, bill.id, key));
      if (copy) showNotice(t('detail.versionCreated', { version: copy.version }));
    },
  };
}
