import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ProjectList } from '@/components/projects/ProjectList';
import { useCanRead, useRows } from '@/hooks/core/useStore';

export default function ProjectsRoute(): ReactNode {
  const { t } = useTranslation();
  const [company] = useRows('companies');
  if (!useCanRead('boqs')) return <Redirect href="/warehouse" />;
  return (
    <Screen title={t('common.tabProjects')} subtitle={company?.name} onBack={null} overTabs>
      <ProjectList />
    </Screen>
  );
}
