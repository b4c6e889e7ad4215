import { PROJECT_STATUSES } from '@cbq/domain/models/project';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCanWrite } from '@/hooks/core/useStore';
import { useClassificationChoices } from '@/hooks/projects/useChoices';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import { SummaryStrip } from '../data/SummaryStrip';
import { ChoiceBox } from '../form/ChoiceBox';
import { SampleProjectButton } from '../library/SampleProjectButton';
import { ProjectCard } from './ProjectCard';

export function ProjectList(): ReactNode {
  const { t } = useTranslation();
  const { projects, total, filter, changeFilter } = useProjectList();
  const { choices } = useClassificationChoices();
  const canCreate = useCanWrite('projects');
  const figures = PROJECT_STATUSES.map((status) => ({
    label: t(`projects.counted_${status}`),
    value: projects.filter((project) => project.status === status).length,
  }));
  const empty = {
    icon: 'apartment',
    title: t('projects.empty'),
    hint: t(canCreate ? 'projects.emptyHint' : 'projects.emptyReadOnly'),
    children: canCreate && <SampleProjectButton />,
  } as const;

  return (
    <>
      {total > 0 && (
        <SearchPanel
          label={t('projects.search')}
          query={filter.query}
          onQuery={(query) => changeFilter({ query })}
          filtering={!!(filter.status ?? filter.classificationId)}
        >
          <View style={layout.wrap}>
            {PROJECT_STATUSES.map((status) => (
              <Chip
                key={status}
                label={t(`projects.counted_${status}`)}
                selected={filter.status === status}
                onPress={() => changeFilter({ status: filter.status === status ? null : status })}
              />
            ))}
          </View>
          <ChoiceBox
            label={t('projects.classification')}
            choices={choices}
            noneLabel={t('common.all')}
            value={filter.classificationId}
            onChange={(classificationId) => changeFilter({ classificationId })}
          />
        </SearchPanel>
      )}
      <CardList
        items={projects}
        renderCard={(project) => <ProjectCard project={project} />}
        header={projects.length > 0 ? <SummaryStrip figures={figures} /> : undefined}
        empty={total === 0 ? empty : undefined}
        add={canCreate && { label: t('projects.new'), onPress: () => router.push('/projects/create') }}
      />
    </>
  );
}
