import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { billName } from '@/hooks/boq/useItemChoices';
import { useProjectId, useRows } from '@/hooks/core/useStore';
import type { DocumentForm } from '@/hooks/documents/useUploadForm';
import { usePartnerChoices } from '@/hooks/projects/useChoices';

import { BillItemField } from '../form/BillItemBox';
import { ChoiceField, TextField } from '../form/fields';

export function DocumentFields({ form: { control } }: { form: DocumentForm }): ReactNode {
  const { t } = useTranslation();
  const { project_id, node_id, partner_id } = useWatch({ control });
  const bills = useRows('boqs').map((bill) => ({ id: bill.id, label: billName(bill) }));
  const { choices: partners } = usePartnerChoices('client', partner_id);
  // The device has the bills of the active project only.
  const hasBills = useProjectId() === project_id;
  const optional = { control, noneLabel: t('common.none') };

  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} required />
      {hasBills && !node_id && (
        <ChoiceField {...optional} name="boq_id" label={t('documents.bill')} choices={bills} />
      )}
      {hasBills && <BillItemField {...optional} name="node_id" label={t('documents.item')} />}
      <ChoiceField {...optional} name="partner_id" label={t('documents.partner')} choices={partners} />
    </>
  );
}
