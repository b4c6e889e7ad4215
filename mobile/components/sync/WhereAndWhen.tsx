import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';

import { InfoLine } from '../data/InfoLine';

export function WhereAndWhen({ projectId, at }: { projectId: string | null; at: number }): ReactNode {
  const { day } = useFormat();
  const project = useRow('projects', projectId);
  const when = `${day(dayjs(at).format('YYYY-MM-DD'))} ${dayjs(at).format('HH:mm')}`;
  return <InfoLine icon="schedule" text={project ? `${when} · ${project.name}` : when} />;
}
