import type { Boq } from '@cbq/domain/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useProjectId } from '@/hooks/core/useStore';

import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

/** Renames a bill, or creates one and opens it. */
export function BillSheet({ bill, onClose }: { bill?: Boq; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectId();
  const form = useRowForm('boqs', bill, { project_id: projectId, title: t('detail.bill') });
  const finish = (): void => {
    onClose();
    if (!bill) router.push(`/projects/${projectId}/boqs/${form.id}`);
  };
  return (
    <FormSheet
      title={t(bill ? 'detail.rename' : 'detail.newBill')}
      form={form}
      onClose={onClose}
      onSaved={finish}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('common.title')}
        required
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
