import { STOCK_DOC_KINDS, type StockDoc } from '@cbq/domain/models/stock';
import { STORE_FIELDS } from '@cbq/domain/stock/drafts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePartnerChoices } from '@/hooks/projects/useChoices';
import { useProjectChoices } from '@/hooks/projects/useProjectChoices';
import { useDocForm } from '@/hooks/stock/useDocForm';
import { useStoreChoices } from '@/hooks/stock/useStockChoices';

import { Segments } from '../buttons/Segments';
import { ChoiceField, DayField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';

/** A document's details. Its lines are edited on its own screen. */
export function DocForm({ draft }: { draft?: StockDoc }): ReactNode {
  const { t } = useTranslation();
  const form = useDocForm(draft);
  const { control } = form;
  const [kind, projectId] = useWatch({ control, name: ['kind', 'project_id'] });
  const stores = useStoreChoices(kind === 'issue' ? projectId : null);
  const suppliers = usePartnerChoices('supplier', draft?.partner_id);
  const projects = useProjectChoices();
  const optional = { control, noneLabel: t('common.none') };

  return (
    <FormScreen
      title={t(draft ? `stock.kind_${kind}` : 'stock.newDoc')}
      form={form}
      onSaved={draft ? undefined : () => router.replace(`/stock-docs/${form.id}`)}
    >
      {!draft && (
        <Segments
          options={STOCK_DOC_KINDS}
          value={kind}
          labelOf={(option) => t(`stock.kind_${option}`)}
          onChange={(option) => form.setValue('kind', option)}
        />
      )}
      <DayField control={control} name="date" label={t('common.date')} required />
      {kind === 'issue' && (
        <ChoiceField
          {...optional}
          name="project_id"
          label={t('stock.project')}
          choices={projects}
          disabled={!!draft}
        />
      )}
      {STORE_FIELDS[kind].map((name) => (
        <ChoiceField
          key={name}
          control={control}
          name={name}
          label={t(`stock.${name}`)}
          required
          {...stores}
        />
      ))}
      {kind === 'receipt' && (
        <ChoiceField
          {...optional}
          name="partner_id"
          label={t('stock.supplier')}
          hint={suppliers.onCreate ? undefined : t('stock.supplierHint')}
          {...suppliers}
        />
      )}
    </FormScreen>
  );
}
