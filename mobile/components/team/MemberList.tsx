import { actorFor } from '@cbq/domain/access';
import { ENTITIES, type Row } from '@cbq/domain/models';
import { inProject } from '@cbq/domain/roles';
import { compareText, wordFilter } from '@cbq/domain/text';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor, useRows } from '@/hooks/core/useStore';

import { CardList } from '../data/CardList';
import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { SearchPanel } from '../data/SearchPanel';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';

const nameOf = ENTITIES.members.label;
const PROJECTS_NAMED = 3;

function MemberCard({ member }: { member: Row<'members'> }): ReactNode {
  const { t } = useTranslation();
  const { id, role } = member;
  const isSelf = useActor().member_id === id;
  const access = actorFor(member, []);
  const projects = useRows('projects')
    .filter((project) => project.created_by === id || inProject(access, project.id))
    .map(({ name }) => name);
  const more = projects.length > PROJECTS_NAMED ? ` +${projects.length - PROJECTS_NAMED}` : '';
  const named = projects.slice(0, PROJECTS_NAMED).join(', ') + more;

  return (
    <RecordCard
      title={isSelf ? t('team.you', { name: nameOf(member) }) : nameOf(member)}
      onPress={() => router.push(`/settings/members/edit/${id}`)}
    >
      <InfoLine icon="badge" text={t(`common.role_${role}`)} />
      <InfoLine icon="mail-outline" text={member.name && member.email} />
      {role !== 'warehouse' && (
        <InfoLine
          icon="apartment"
          text={role === 'admin' ? t('team.allProjects') : named || t('team.noProjects')}
        />
      )}
      {member.invitation_failed && <Banner tone="warning" message={t('team.invitationFailed')} />}
    </RecordCard>
  );
}

export function MemberList(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = wordFilter(query);
  const members = useRows('members')
    .filter(({ name, email, role }) => matches(`${name} ${email} ${t(`common.role_${role}`)}`))
    .sort((a, b) => compareText(nameOf(a), nameOf(b)));
  return (
    <Screen title={t('team.members')}>
      <SearchPanel label={t('team.searchMembers')} query={query} onQuery={setQuery} />
      <CardList
        items={members}
        renderCard={(member) => <MemberCard member={member} />}
        add={{ label: t('team.inviteMember'), onPress: () => router.push('/settings/members/create') }}
      />
    </Screen>
  );
}
