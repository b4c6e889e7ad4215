import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTable } from '@/hooks/core/useStore';
import { useProjectChoices } from '@/hooks/projects/useProjectChoices';

import { NamedList } from '../data/NamedList';
import { ChoiceField, TextField } from '../form/fields';

export function StoreList(): ReactNode {
  const { t } = useTranslation();
  const projects = useTable('projects');
  const choices = useProjectChoices();
  return (
    <NamedList
      resource="stores"
      icon="warehouse"
      texts={{ add: t('stock.newStore'), empty: t('stock.noStores'), emptyHint: t('stock.noStoresHint') }}
      detailsOf={({ project_id }) => [
        project_id && t('stock.siteStore'),
        projects.get(project_id ?? '')?.name,
      ]}
      renderFields={(control, store) => (
        <>
          <TextField control={control} name="name" label={t('common.name')} required autoFocus={!store} />
          {!store && (
            <ChoiceField
              control={control}
              name="project_id"
              label={t('stock.project')}
              hint={t('stock.storeProjectHint')}
              noneLabel={t('common.none')}
              choices={choices}
            />
          )}
        </>
      )}
    />
  );
}
