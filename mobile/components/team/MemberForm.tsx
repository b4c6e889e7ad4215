import type { Row } from '@cbq/domain/models';
import { PROJECT_ROLES, ROLES } from '@cbq/domain/roles';
import { checkMember } from '@cbq/domain/team';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useRows } from '@/hooks/core/useStore';
import { useMemberActions } from '@/hooks/team/useMemberActions';

import { MenuButton } from '../dialogs/ActionMenu';
import { SelectField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { Banner } from '../ui/Banner';
import { ProfileFields } from './ProfileFields';
import { ProjectTicksField } from './ProjectTicks';

function MemberMenu({ member }: { member: Row<'members'> }): ReactNode {
  const { t } = useTranslation();
  const { resend, remove } = useMemberActions(member);
  return (
    <MenuButton
      title={member.email}
      actions={[
        { icon: 'forward-to-inbox', label: t('team.inviteAgain'), onPress: resend },
        { icon: 'person-remove', label: t('team.removeMember'), danger: true, onPress: remove },
      ]}
    />
  );
}

export function MemberForm({ member }: { member?: Row<'members'> }): ReactNode {
  const { t } = useTranslation();
  const members = useRows('members');
  // A new member starts in the role that can change the least of the office's work.
  const form = useRowForm('members', member, { role: 'site' }, (row) => checkMember(members, row));
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const roles = ROLES.map((value) => ({ value, label: t(`common.role_${value}`) }));

  return (
    <FormScreen
      title={t(member ? 'team.editMember' : 'team.inviteMember')}
      subtitle={member?.email}
      form={form}
      saveLabel={member ? undefined : t('team.invite')}
      actions={member && <MemberMenu member={member} />}
    >
      {member?.invitation_failed && <Banner tone="warning" message={t('team.invitationFailed')} />}
      {!member && (
        <TextField
          control={control}
          name="email"
          label={t('common.email')}
          hint={t('team.inviteHint')}
          required
          autoFocus
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <SelectField
        control={control}
        name="role"
        label={t('team.role')}
        hint={t(`team.can_${role}`)}
        required
        options={roles}
      />
      {PROJECT_ROLES.includes(role) && (
        <ProjectTicksField
          control={control}
          name="project_ids"
          label={t('common.tabProjects')}
          memberId={form.id}
        />
      )}
      <ProfileFields control={control} />
    </FormScreen>
  );
}
