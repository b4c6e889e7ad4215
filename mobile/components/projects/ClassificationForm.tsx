import { branchIds } from '@cbq/domain/classifications';
import type { Row } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useRows } from '@/hooks/core/useStore';
import { useClassificationChoices } from '@/hooks/projects/useChoices';

import { DeleteButton } from '../form/DeleteButton';
import { ChoiceField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';

export function ClassificationForm({ row }: { row?: Row<'classifications'> }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('classifications', row);
  const { control } = form;
  const ownBranch = branchIds(useRows('classifications'), form.id);
  const parents = useClassificationChoices().choices.filter(({ id }) => !ownBranch.has(id));

  return (
    <FormScreen
      title={t(row ? 'projects.editClassification' : 'projects.newClassification')}
      form={form}
      actions={<DeleteButton resource="classifications" row={row} />}
    >
      <TextField control={control} name="name" label={t('common.name')} required autoFocus={!row} />
      <TextField control={control} name="code" label={t('common.code')} />
      <ChoiceField
        control={control}
        name="parent_id"
        label={t('projects.parent')}
        choices={parents}
        noneLabel={t('common.none')}
      />
    </FormScreen>
  );
}
