import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { ProjectForm } from '@/components/projects/ProjectForm';

export default function EditProjectRoute(): ReactNode {
  return <WithRow resource="projects">{(project) => <ProjectForm project={project} />}</WithRow>;
}
