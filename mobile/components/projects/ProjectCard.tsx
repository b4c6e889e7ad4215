import { ENTITIES, type Project } from '@cbq/domain/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';

const STATUS_TONES = { draft: 'warning', active: 'success', closed: 'neutral' } as const;

export function ProjectCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, code, status, start, end } = project;
  const client = useRow('partners', project.client_id);
  const classification = useRow('classifications', project.classification_id);
  return (
    <RecordCard
      title={name}
      status={{ label: t(`projects.status_${status}`), tone: STATUS_TONES[status] }}
      onPress={() => router.push(`/projects/${id}`)}
    >
      <InfoLine icon="tag" text={code} />
      <InfoLine icon="person-outline" text={client?.name} />
      <InfoLine icon="account-tree" text={classification && ENTITIES.classifications.label(classification)} />
      <InfoLine
        icon="event"
        text={(start ?? end) && [start, end].map((day) => (day ? format.day(day) : '…')).join(' – ')}
      />
    </RecordCard>
  );
}
