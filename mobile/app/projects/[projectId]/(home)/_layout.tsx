import { canRead } from '@cbq/domain/access';
import { checkNoneApproved } from '@cbq/domain/certificates/certified';
import { checkNoIssuedInvoices } from '@cbq/domain/invoices/project-deletion';
import { router, Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/dialogs/ActionMenu';
import { NotReady } from '@/components/layout/NotReady';
import { Screen } from '@/components/layout/Screen';
import { TabStrip } from '@/components/layout/TabStrip';
import { attempt } from '@/hooks/core/attempt';
import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useActor, useCanWrite, useProjectId, useRow, useRows } from '@/hooks/core/useStore';
import { palette } from '@/styles/theme';
import { restartAt } from '@/utils/navigation';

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
  const editable = useCanWrite('projects');
  const deleteProject = useDeleteRow('projects');
  const certificates = useRows('certificates');
  const invoices = useRows('invoices');
  if (!project) return <Screen title="" state="missing" />;

  const tabs = TABS.filter(({ resource }) => canRead(actor, resource)).map((tab) => ({
    ...tab,
    label: t(`projects.tab_${tab.name}`),
  }));
  const remove = async (): Promise<void> => {
    if (!attempt(() => checkNoIssuedInvoices(project, invoices))) return;
    if (!attempt(() => checkNoneApproved(certificates))) return;
    if (await deleteProject(project, t('projects.deleteMessage'))) restartAt('/');
  };
  const menu = editable && (
    <MenuButton
      title={project.name}
      actions={[
        {
          icon: 'edit',
          label: t('projects.edit'),
          onPress: () => router.push(`/projects/edit/${project.id}`),
        },
        { icon: 'delete-outline', label: t('common.delete'), danger: true, onPress: remove },
      ]}
    />
  );

  return (
    <Screen
      title={project.name}
      subtitle={[project.code, client?.name].filter(Boolean).join(' · ')}
      actions={menu}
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
