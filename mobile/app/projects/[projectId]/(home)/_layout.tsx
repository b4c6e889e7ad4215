import { canRead } from '@cbq/domain/access';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotReady } from '@/components/layout/NotReady';
import { Screen } from '@/components/layout/Screen';
import { TabStrip } from '@/components/layout/TabStrip';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { useActor, useProjectId, useRow } from '@/hooks/core/useStore';
import { palette } from '@/styles/theme';

const TABS = [
  { name: 'index', icon: 'list-alt', resource: 'boqs' },
  { name: 'tenders', icon: 'gavel', resource: 'tenders' },
  { name: 'certificates', icon: 'fact-check', resource: 'certificates' },
  { name: 'log-book', icon: 'straighten', resource: 'log-entries' },
  { name: 'diary', icon: 'engineering', resource: 'time-entries' },
  { name: 'documents', icon: 'attach-file', resource: 'documents' },
  { name: 'invoices', icon: 'receipt-long', resource: 'invoices' },
] as const;

export default function ProjectHome(): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const project = useRow('projects', useProjectId());
  const client = useRow('partners', project?.client_id);
  if (!project) return <Screen title="" state="missing" />;

  const tabs = TABS.filter(({ resource }) => canRead(actor, resource)).map((tab) => ({
    ...tab,
    label: t(`projects.tab_${tab.name}`),
  }));

  return (
    <Screen
      title={project.name}
      subtitle={[project.code, client?.name].filter(Boolean).join(' · ')}
      actions={<ProjectMenu project={project} />}
      overTabs
    >
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.ground } }}
        screenLayout={({ route, children }) =>
          tabs.some(({ name }) => name === route.name) ? children : <NotReady state="missing" />
        }
        tabBar={(bar) => <TabStrip {...bar} tabs={tabs} />}
      />
    </Screen>
  );
}
