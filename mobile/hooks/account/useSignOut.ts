import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useSession } from '@/context/SessionContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { revokeToken } from '@/services/entities/account';
import { countUnsent, forgetUser } from '@/services/userData';

/** Warns about unsent edits in any of the user's companies, then clears all that the device keeps for them. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { session, change, api } = useSession();
  const workspace = use(WorkspaceContext);
  const confirm = useConfirm();

  return async () => {
    const userId = session.account?.user.id ?? '';
    const count = await countUnsent(userId, workspace);
    const warning = {
      title: t('account.unsentTitle'),
      message: t('account.unsent', { count }),
      confirmLabel: t('account.signOut'),
    };
    if (count > 0 && !(await confirm({ ...warning, danger: true }))) return;

    void workspace?.sync.stop();
    change({ token: undefined, account: undefined, companyId: undefined });
    // Without signal the token cannot be revoked, and is only forgotten.
    revokeToken(api).catch(() => undefined);
    await forgetUser(userId);
  };
}
