import { VAT_KINDS, type VatKind } from '@cbq/domain/invoices/vat';
import { useTranslation } from 'react-i18next';

export function useVatOptions(): { value: VatKind; label: string }[] {
  const { t } = useTranslation();
  return (Object.keys(VAT_KINDS) as VatKind[]).map((value) => ({ value, label: t(`invoices.vat_${value}`) }));
}
