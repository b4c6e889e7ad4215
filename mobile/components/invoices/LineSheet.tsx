import type { Invoice } from '@cbq/domain/models/invoice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLineForm } from '@/hooks/invoices/useLineForm';
import { useVatOptions } from '@/hooks/invoices/useVatOptions';
import { layout } from '@/styles/theme';

import { DecimalField, SelectField, TextField, UnitField } from '../form/fields';
import { LineFormSheet } from '../form/LineFormSheet';
import { KpdField } from './KpdField';

interface LineSheetProps {
  invoice: Invoice;
  /** Past the last line for a new one. */
  index: number;
  onClose: () => void;
}

export function LineSheet({ invoice, index, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const line = useLineForm(invoice, index);
  const { control } = line.form;
  const isNew = index >= invoice.lines.length;
  const certified = !!invoice.certificate_id;

  return (
    <LineFormSheet {...line} onClose={onClose}>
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
    </LineFormSheet>
  );
}
