import type { ReactNode } from 'react';

import { ProjectForm } from '@/components/projects/ProjectForm';

export default function NewProjectRoute(): ReactNode {
  return <ProjectForm />;
}
