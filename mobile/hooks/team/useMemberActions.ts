import { ENTITIES, type Row } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { deleteNow, inviteAgain } from '@/services/entities/team';
import { goBack } from '@/utils/navigation';
import { showNotice } from '@/utils/notices';

import { useOnlineAction } from '../core/useOnlineAction';

interface MemberActions {
  resend: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Both need a connection. A removal waiting in the queue would look done while the member still had access. */
export function useMemberActions(member: Row<'members'>): MemberActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run } = useOnlineAction();
  return {
    async resend() {
      if (await run((api, key) => inviteAgain(api, member.id, key)))
        showNotice(t('team.invitationSent', { email: member.email }));
    },
    async remove() {
      const agreed = await confirm({
        title: t('team.removeTitle', { name: ENTITIES.members.label(member) }),
        message: t('team.removeMessage'),
        confirmLabel: t('common.remove'),
        danger: true,
      });
      if (agreed && (await run((api, key) => deleteNow(api, 'members', member, key)))) goBack();
    },
  };
}
