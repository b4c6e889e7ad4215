import type { Project } from '@cbq/domain/models';
import { PROJECT_STATUSES } from '@cbq/domain/models/project';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useClassificationChoices, usePartnerChoices } from '@/hooks/projects/useChoices';
import { layout } from '@/styles/theme';

import { ChoiceField, DayField, SelectField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { KpdField } from '../invoices/KpdField';

export function ProjectForm({ project }: { project?: Project }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('projects', project);
  const { control } = form;
  const clients = usePartnerChoices('client', project?.client_id);
  const classifications = useClassificationChoices();
  const statuses = PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.status_${value}`) }));

  return (
    <FormScreen
      title={t(project ? 'projects.edit' : 'projects.new')}
      form={form}
      onSaved={project ? undefined : () => router.replace(`/projects/${form.id}`)}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        required
        autoFocus={!project}
        onSubmitEditing={form.submit}
      />
      <View style={layout.columns}>
        <TextField
          control={control}
          name="code"
          label={t('common.code')}
          autoCapitalize="characters"
          style={layout.fill}
        />
        <SelectField
          control={control}
          name="status"
          label={t('common.status')}
          options={statuses}
          style={layout.fill}
        />
      </View>
      <ChoiceField
        control={control}
        name="client_id"
        label={t('projects.client')}
        noneLabel={t('common.none')}
        {...clients}
      />
      <ChoiceField
        control={control}
        name="classification_id"
        label={t('projects.classification')}
        noneLabel={t('common.none')}
        {...classifications}
      />
      <View style={layout.columns}>
        <DayField control={control} name="start" label={t('projects.start')} style={layout.fill} />
        <DayField control={control} name="end" label={t('projects.end')} style={layout.fill} />
      </View>
      <KpdField
        control={control}
        name="classification_code"
        label={t('projects.defaultKpd')}
        hint={t('projects.defaultKpdHint')}
      />
    </FormScreen>
  );
}
