import { branchIds } from '@cbq/domain/classifications';
import type { Project } from '@cbq/domain/models';
import { byName, wordFilter } from '@cbq/domain/text';
import { useMemo, useState } from 'react';

import { useRows, useTable } from '../core/useStore';

interface ProjectFilter {
  query: string;
  status: Project['status'] | null;
  classificationId: string | null;
}

interface ProjectList {
  projects: Project[];
  /** Before the filter. */
  total: number;
  filter: ProjectFilter;
  changeFilter: (fields: Partial<ProjectFilter>) => void;
}

/** Finished projects sink to the end. */
export const compareProjects = (a: Project, b: Project): number =>
  Number(a.status === 'closed') - Number(b.status === 'closed') || byName(a, b);

/** A classification also matches the projects under it. */
export function useProjectList(): ProjectList {
  const all = useRows('projects');
  const partners = useTable('partners');
  const classifications = useRows('classifications');
  const [filter, setFilter] = useState<ProjectFilter>({ query: '', status: null, classificationId: null });

  const projects = useMemo(() => {
    const { query, status, classificationId } = filter;
    const matches = wordFilter(query);
    const branch = classificationId && branchIds(classifications, classificationId);
    return all
      .filter((project) => !status || project.status === status)
      .filter((project) => !branch || branch.has(project.classification_id ?? ''))
      .filter(({ name, code, client_id }) =>
        matches(`${name} ${code} ${partners.get(client_id ?? '')?.name ?? ''}`),
      )
      .sort(compareProjects);
  }, [all, partners, classifications, filter]);

  return {
    projects,
    total: all.length,
    filter,
    changeFilter: (fields) => setFilter((now) => ({ ...now, ...fields })),
  };
}
