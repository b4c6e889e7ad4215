import type { Invoice } from '@cbq/domain/models/invoice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '@/context/ConfirmContext';
import { useLineForm } from '@/hooks/invoices/useLineForm';
import { useVatOptions } from '@/hooks/invoices/useVatOptions';
import { layout } from '@/styles/theme';

import { MenuRow } from '../data/MenuRow';
import { DecimalField, SelectField, TextField, UnitField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { KpdField } from './KpdField';

interface LineSheetProps {
  invoice: Invoice;
  /** Past the last line for a new one. */
  index: number;
  onClose: () => void;
}

export function LineSheet({ invoice, index, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useLineForm(invoice, index);
  const { control } = form;
  const isNew = index >= invoice.lines.length;
  const certified = !!invoice.certificate_id;
  const title = t('common.line', { position: index + 1 });
  const remove = async (): Promise<void> => {
    const question = {
      title: t('common.deleteTitle', { name: title }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if ((await confirm(question)) && form.remove()) onClose();
  };

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="text"
        label={t('common.description')}
        required
        multiline
        autoFocus={isNew}
      />
      <View style={layout.columns}>
        <DecimalField
          control={control}
          name="quantity"
          label={t('common.quantity')}
          required
          signed
          readOnly={certified}
          style={layout.fill}
        />
        <UnitField control={control} name="unit" label={t('common.unit')} style={layout.fill} />
      </View>
      <DecimalField
        control={control}
        name="unit_price"
        label={t('common.unitPrice')}
        suffix="€"
        required
        signed
        readOnly={certified}
        hint={certified ? t('invoices.fromCertificate') : undefined}
      />
      <SelectField control={control} name="vat" label={t('invoices.vat')} options={useVatOptions()} />
      <KpdField control={control} name="classification_code" label={t('common.kpd')} />
      {!isNew && !certified && (
        <MenuRow icon="delete-outline" label={t('common.removeLine')} danger onPress={remove} />
      )}
    </FormSheet>
  );
}
