import { DAYS_TO_PAY } from '@cbq/domain/invoices/payment';
import { seriesNames } from '@cbq/domain/invoices/series';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRows } from '@/hooks/core/useStore';
import { type InvoiceSource, useInvoiceForm } from '@/hooks/invoices/useInvoiceForm';
import { usePartnerChoices } from '@/hooks/projects/useChoices';
import { useProjectChoices } from '@/hooks/projects/useProjectChoices';
import { layout } from '@/styles/theme';

import { ChoiceField, DayField, SelectField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';

/** An invoice's details. Its lines are edited on its own screen. */
export function InvoiceForm(source: InvoiceSource): ReactNode {
  const { t } = useTranslation();
  const { invoice, project } = source;
  const form = useInvoiceForm(source);
  const { control } = form;
  const buyers = usePartnerChoices('client', invoice?.buyer_id ?? project?.client_id);
  const projects = useProjectChoices();
  const series = new Set([...seriesNames(useRows('invoice-series')), invoice?.series ?? '']);
  const options = [...series].filter(Boolean).map((value) => ({ value, label: value }));
  const half = { control, style: layout.fill };

  return (
    <FormScreen
      title={t(invoice ? 'invoices.edit' : 'invoices.new')}
      subtitle={project?.name}
      form={form}
      onSaved={invoice ? undefined : () => router.replace(`/invoices/${form.id}`)}
    >
      <ChoiceField control={control} name="buyer_id" label={t('invoices.buyer')} {...buyers} />
      {!invoice && !project && projects.length > 0 && (
        <ChoiceField
          control={control}
          name="project_id"
          label={t('invoices.project')}
          noneLabel={t('common.none')}
          choices={projects}
        />
      )}
      {options.length > 1 && (
        <SelectField control={control} name="series" label={t('invoices.series')} options={options} />
      )}
      <View style={layout.columns}>
        <DayField
          {...half}
          name="delivery_date"
          label={t('invoices.deliveryDate')}
          hint={t('invoices.deliveryDateHint')}
        />
        <DayField
          {...half}
          name="due_date"
          label={t('invoices.dueDate')}
          hint={t('invoices.dueDateHint', { days: DAYS_TO_PAY })}
        />
      </View>
      <TextField
        control={control}
        name="payment_ref"
        label={t('invoices.paymentRef')}
        hint={t('invoices.paymentRefHint')}
        autoCapitalize="characters"
      />
      <View style={layout.columns}>
        <TextField {...half} name="contract_ref" label={t('invoices.contractRef')} />
        <TextField {...half} name="order_ref" label={t('invoices.orderRef')} />
      </View>
      {invoice?.lines.some(({ vat_category }) => vat_category === 'E') && (
        <TextField
          control={control}
          name="exemption_reason"
          label={t('invoices.exemptionReason')}
          hint={t('invoices.exemptionReasonHint')}
        />
      )}
      <TextField control={control} name="note" label={t('invoices.note')} multiline />
    </FormScreen>
  );
}
