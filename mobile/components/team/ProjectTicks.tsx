import { wordFilter } from '@cbq/domain/text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRows } from '@/hooks/core/useStore';
import { compareProjects } from '@/hooks/projects/useProjectList';
import { layout } from '@/styles/theme';

import { SearchBox } from '../data/SearchBox';
import { CheckBox } from '../form/CheckBox';
import { FieldFrame, type InputProps } from '../form/FieldFrame';
import { bind } from '../form/fields';
import { AppText } from '../ui/AppText';

/** A longer list gets a search, and shows this many beside the ticked ones. */
const PROJECTS_LISTED = 12;

function ProjectTicks({
  memberId,
  value,
  onChange,
  ...frame
}: InputProps<string[]> & { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const all = useRows('projects');
  const [query, setQuery] = useState('');
  const matches = wordFilter(query);
  const found = all.filter(({ name, code }) => matches(`${name} ${code}`)).sort(compareProjects);
  const listed = found.filter(
    ({ id, created_by }, at) => at < PROJECTS_LISTED || value.includes(id) || created_by === memberId,
  );
  const unlisted = found.length - listed.length;

  return (
    <FieldFrame {...frame} hint={unlisted > 0 ? t('team.moreProjects', { number: unlisted }) : undefined}>
      {all.length > PROJECTS_LISTED && (
        <View style={layout.row}>
          <SearchBox label={t('projects.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {found.length === 0 && (
        <AppText variant="small" tone="neutral">
          {t(all.length === 0 ? 'team.noProjectsYet' : 'common.noMatches')}
        </AppText>
      )}
      {listed.map(({ id, name, created_by }) =>
        created_by === memberId ? (
          <CheckBox key={id} label={name} hint={t('team.ownProject')} value onChange={() => undefined} />
        ) : (
          <CheckBox
            key={id}
            label={name}
            value={value.includes(id)}
            onChange={(ticked) => onChange(ticked ? [...value, id] : value.filter((other) => other !== id))}
          />
        ),
      )}
    </FieldFrame>
  );
}

export const ProjectTicksField = bind(ProjectTicks);
