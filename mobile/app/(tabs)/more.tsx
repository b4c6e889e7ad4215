import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChips } from '@/components/account/LanguageChips';
import { MenuRow } from '@/components/data/MenuRow';
import { Group } from '@/components/layout/Group';
import { Screen } from '@/components/layout/Screen';
import { RecordLinks } from '@/components/more/RecordLinks';
import { SettingsLinks } from '@/components/more/SettingsLinks';
import { StockLinks } from '@/components/more/StockLinks';
import { useSession } from '@/context/SessionContext';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useActor, useRows } from '@/hooks/core/useStore';

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession().session;
  const { role } = useActor();
  const [company] = useRows('companies');
  const signOut = useSignOut();

  return (
    <Screen
      title={t('common.more')}
      subtitle={`${t(`common.role_${role}`)} · ${account?.user.email}`}
      onBack={null}
      overTabs
      scroll
    >
      <RecordLinks />
      <StockLinks />
      <SettingsLinks />
      <Group title={t('account.language')}>
        <LanguageChips />
      </Group>
      <Group title={t('common.groupAccount')}>
        <MenuRow
          icon="person-outline"
          label={t('team.profile')}
          onPress={() => router.push('/settings/profile')}
        />
        <MenuRow
          icon="swap-horiz"
          label={t('account.switchCompany')}
          detail={company?.name}
          onPress={() => router.push('/companies')}
        />
        <MenuRow icon="logout" label={t('account.signOut')} danger onPress={signOut} />
      </Group>
    </Screen>
  );
}
