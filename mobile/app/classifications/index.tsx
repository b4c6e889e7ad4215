import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/data/CardList';
import { MenuRow } from '@/components/data/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { useCanWrite } from '@/hooks/core/useStore';
import { useClassificationChoices } from '@/hooks/projects/useChoices';

export default function ClassificationsRoute(): ReactNode {
  const { t } = useTranslation();
  const { choices } = useClassificationChoices();
  const editable = useCanWrite('classifications');
  return (
    <Screen title={t('projects.classifications')}>
      <CardList
        items={choices}
        renderCard={({ id, ...row }) => (
          <MenuRow
            {...row}
            icon="folder-open"
            onPress={() => editable && router.push(`/classifications/edit/${id}`)}
          />
        )}
        empty={{
          icon: 'account-tree',
          title: t('projects.noClassifications'),
          hint: t('projects.noClassificationsHint'),
        }}
        add={
          editable && {
            label: t('projects.newClassification'),
            onPress: () => router.push('/classifications/create'),
          }
        }
      />
    </Screen>
  );
}
