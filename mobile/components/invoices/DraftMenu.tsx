import type { Invoice } from '@cbq/domain/models/invoice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { goBack } from '@/utils/navigation';

import { IconButton } from '../buttons/IconButton';
import { MenuButton } from '../dialogs/ActionMenu';
import type { LineSetting } from './AllLinesSheet';

interface DraftMenuProps {
  invoice: Invoice;
  onEdit: () => void;
  onSetAll: (setting: LineSetting) => void;
}

export function DraftMenu({ invoice, onEdit, onSetAll }: DraftMenuProps): ReactNode {
  const { t } = useTranslation();
  const deleteRow = useDeleteRow('invoices');
  const { lines } = invoice;
  return (
    <>
      <IconButton icon="edit" label={t('invoices.edit')} onPress={onEdit} />
      <MenuButton
        title={t('invoices.draft')}
        actions={[
          lines.length > 1 && {
            icon: 'percent',
            label: t('invoices.vatForAll'),
            onPress: () => onSetAll('vat'),
          },
          lines.some((line) => !line.classification_code) && {
            icon: 'sell',
            label: t('invoices.kpdForRest'),
            onPress: () => onSetAll('kpd'),
          },
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            danger: true,
            onPress: async () => (await deleteRow(invoice)) && goBack(),
          },
        ]}
      />
    </>
  );
}
