import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { askBeforeClosing } from '@/services/device/page';
import type { StoreEvent } from '@/services/store/events';
import { showNotice } from '@/utils/notices';

import { useStableCallback } from '../core/useStableCallback';
import { useStoreValue } from '../core/useStore';
import { useEditWords } from './useEditWords';

/** A notice covers the screen, and a description can fill pages. The Sync screen has the rest. */
const LONGEST_NOTICE = 240;
const shortened = (text: string): string =>
  text.length > LONGEST_NOTICE ? `${text.slice(0, LONGEST_NOTICE)}…` : text;

/** Tells the user what the store reports. */
export function useStoreNotices(): void {
  const { t } = useTranslation();
  const { session, change } = useSession();
  const { store, companyId } = useWorkspace();
  const { conflictLines } = useEditWords();
  const reviewing = usePathname() === '/sync';

  const tell = useStableCallback((event: StoreEvent) => {
    // The Sync screen lists these itself, where a notice would cover them.
    if (reviewing && event.type === 'refused' && store.queue.get(event.edit.key)) return;
    const action = { label: t('sync.review'), onPress: () => router.navigate('/sync') };
    if (event.type === 'storage-failed') {
      showNotice(t(`sync.storage_${store.storageProblem ?? 'edits'}`), { tone: 'danger' });
    } else if (event.type === 'conflict') {
      const lines = [t('sync.conflict', { name: event.note.name }), ...conflictLines(event.note)];
      showNotice(shortened(lines.join(' ')), {
        tone: 'warning',
        action: store.conflicts.get(event.note.key) && action,
      });
    } else if (event.type === 'refused') {
      const { key, label, refusal } = event.edit;
      const message = shortened(t('sync.refused', { name: label, reason: refusal?.message }));
      // A feature may have taken the edit back already, as the basket does.
      showNotice(message, { tone: 'danger', action: store.queue.get(key) && action });
    } else {
      const { account } = session;
      const memberships = account?.memberships.filter(({ company_id }) => company_id !== companyId) ?? [];
      const count = store.queue.thatAre('refused').length;
      // The company stays chosen, so that the picker can say why it is gone.
      change({ account: account && { ...account, memberships } });
      if (count > 0) showNotice(t('sync.removedWithEdits', { count }), { tone: 'danger' });
    }
  });
  useEffect(() => store.onEvent(tell), [store, tell]);

  const onlyInMemory = useStoreValue(() => store.storageProblem === 'edits');
  useEffect(() => (onlyInMemory ? askBeforeClosing() : undefined), [onlyInMemory]);
}
