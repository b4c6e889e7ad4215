import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { PushButton } from '@/components/buttons/PushButton';
import { MenuRow } from '@/components/data/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSession } from '@/context/SessionContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { useMemberships } from '@/hooks/account/useMemberships';
import { useSignOut } from '@/hooks/account/useSignOut';
import { restartAt } from '@/utils/navigation';

export default function CompaniesRoute(): ReactNode {
  const { t } = useTranslation();
  const { session, change } = useSession();
  const memberships = useMemberships();
  const signOut = useSignOut();
  const inCompany = !!use(WorkspaceContext);
  const removed = !!session.companyId && !inCompany;
  const email = session.account?.user.email;

  const open = (companyId: string): void => {
    change({ companyId });
    restartAt('/');
  };
  const footer = (
    <>
      <PushButton
        label={t('account.newCompany')}
        icon="add"
        variant={memberships.length === 0 ? 'add' : 'tinted'}
        onPress={() => router.push('/companies/create')}
      />
      {!inCompany && <PushButton label={t('account.signOut')} variant="text" onPress={signOut} />}
    </>
  );

  return (
    <Screen
      title={t('account.companies')}
      subtitle={email}
      onBack={inCompany ? undefined : null}
      scroll
      footer={footer}
    >
      {removed && <Banner tone="warning" message={t('account.removed')} />}
      {memberships.length === 0 && (
        <EmptyState
          icon="business"
          title={t('account.noCompanies')}
          hint={t('account.noCompaniesHint', { email })}
        />
      )}
      {memberships.map(({ id, company_id, company_name, role }) => (
        <MenuRow
          key={id}
          icon="business"
          label={company_name}
          detail={t(`common.role_${role}`)}
          chosen={company_id === session.companyId}
          onPress={() => open(company_id)}
        />
      ))}
    </Screen>
  );
}
