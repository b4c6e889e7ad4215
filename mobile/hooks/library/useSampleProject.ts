import { sampleNodes, starterWrites } from '@cbq/domain/library/starter-writes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';

/** Makes the sample project and opens its bill. An empty library gets the starter set, to insert from. */
export function useSampleProject(): () => Promise<void> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return async () => {
    const projectId = workspace.newId();
    if (!attempt(() => workspace.create('projects', { name: t('library.sampleProject') }, projectId))) return;
    await workspace.openProject(projectId);
    attempt(() => {
      const { store, newId } = workspace;
      if (store.table('library-items').size === 0) workspace.write(starterWrites(newId));
      const id = workspace.create('boqs', { project_id: projectId, title: t('library.sampleBill') });
      workspace.editBoq(id, [
        { type: 'insert', nodes: sampleNodes(store.table('library-items').values(), newId) },
      ]);
      router.push(`/projects/${projectId}/boqs/${id}`);
    });
  };
}
