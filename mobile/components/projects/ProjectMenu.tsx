import { checkNoneApproved } from '@cbq/domain/certificates/certified';
import { checkNoIssuedInvoices } from '@cbq/domain/invoices/project-deletion';
import type { Project } from '@cbq/domain/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { attempt } from '@/hooks/core/attempt';
import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useCanWrite, useRows } from '@/hooks/core/useStore';
import { restartAt } from '@/utils/navigation';

import { MenuButton } from '../dialogs/ActionMenu';

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const deleteProject = useDeleteRow('projects');
  const certificates = useRows('certificates');
  const invoices = useRows('invoices');
  if (!useCanWrite('projects')) return null;

  const edit = (): void => router.push(`/projects/edit/${project.id}`);
  const remove = async (): Promise<void> => {
    if (!attempt(() => checkNoIssuedInvoices(project, invoices))) return;
    if (!attempt(() => checkNoneApproved(certificates))) return;
    if (await deleteProject(project, t('projects.deleteMessage'))) restartAt('/');
  };
  return (
    <MenuButton
      title={project.name}
      actions={[
        { icon: 'edit', label: t('projects.edit'), onPress: edit },
        { icon: 'delete-outline', label: t('common.delete'), danger: true, onPress: remove },
      ]}
    />
  );
}
