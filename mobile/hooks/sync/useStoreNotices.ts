import { entityOf } from '@cbq/domain/models';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { showNotice } from '@/utils/notices';

/** Tells the user what the store reports. */
export function useStoreNotices(): void {
  const { t } = useTranslation();
  const { change } = useSession();
  const store = use(WorkspaceContext)?.store;

  useEffect(
    () =>
      store?.onEvent((event) => {
        if (event.type === 'access-lost') change({ companyId: undefined });
        else if (event.type === 'storage-failed') showNotice(t('sync.storageFailed'), { tone: 'danger' });
        else if (event.type === 'refused') {
          showNotice(t('sync.refused', { name: event.edit.label, reason: event.edit.refusal?.message }), {
            tone: 'danger',
          });
        } else {
          const { resource, id, overwritten } = event.conflict;
          const row = store.tables[resource]?.get(id);
          const values = Object.values(overwritten).join(', ');
          const lines = [
            t('sync.conflict', { name: row && entityOf(resource).label(row) }),
            values && t('sync.overwritten', { values }),
          ];
          showNotice(lines.join(' ').trim(), { tone: 'warning' });
        }
      }),
    [store, change, t],
  );
}
