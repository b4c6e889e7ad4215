import type { ReactNode } from 'react';

import { ClassificationForm } from '@/components/projects/ClassificationForm';

export default function NewClassificationRoute(): ReactNode {
  return <ClassificationForm />;
}
