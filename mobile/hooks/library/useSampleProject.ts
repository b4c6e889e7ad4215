import { sampleNodes } from '@cbq/domain/library/starter-writes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';

/** Makes the sample project and opens its bill. */
export function useSampleProject(): () => Promise<void> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return async () => {
    const projectId = workspace.newId();
    if (!attempt(() => workspace.create('projects', { name: t('library.sampleProject') }, projectId))) return;
    await workspace.openProject(projectId);
    attempt(() => {
      const id = workspace.create('boqs', { project_id: projectId, title: t('library.sampleBill') });
      workspace.editBoq(id, [{ type: 'insert', nodes: sampleNodes(workspace.newId) }]);
      router.push(`/projects/${projectId}/boqs/${id}`);
    });
  };
}
