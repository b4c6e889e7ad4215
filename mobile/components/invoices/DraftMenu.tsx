import { VAT_KINDS } from '@cbq/domain/invoices/vat';
import type { Invoice, InvoiceLine } from '@cbq/domain/models/invoice';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { attempt } from '@/hooks/core/attempt';
import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useKpdChoices } from '@/hooks/invoices/useKpdCodes';
import { useVatOptions } from '@/hooks/invoices/useVatOptions';
import { goBack } from '@/utils/navigation';

import { IconButton } from '../buttons/IconButton';
import { ActionMenu, MenuButton } from '../dialogs/ActionMenu';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';

/** A certificate can bring thousands of lines, so VAT and KPD can be set for all at once. */
export function DraftMenu({ invoice, onEdit }: { invoice: Invoice; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const deleteRow = useDeleteRow('invoices');
  const vatOptions = useVatOptions();
  const kpdChoices = useKpdChoices();
  const [setting, setSetting] = useState<'vat' | 'kpd'>();
  const { lines } = invoice;
  const close = (): void => setSetting(undefined);
  const changeEach = (change: (line: InvoiceLine) => Partial<InvoiceLine>): boolean =>
    attempt(() =>
      workspace.update('invoices', invoice, { lines: lines.map((line) => ({ ...line, ...change(line) })) }),
    );

  return (
    <>
      <IconButton icon="edit" label={t('invoices.edit')} onPress={onEdit} />
      <MenuButton
        title={t('invoices.draft')}
        actions={[
          lines.length > 1 && {
            icon: 'percent',
            label: t('invoices.vatForAll'),
            onPress: () => setSetting('vat'),
          },
          lines.some((line) => !line.classification_code) && {
            icon: 'sell',
            label: t('invoices.kpdForRest'),
            onPress: () => setSetting('kpd'),
          },
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            danger: true,
            onPress: async () => (await deleteRow(invoice)) && goBack('/invoices'),
          },
        ]}
      />
      {setting === 'vat' && (
        <ActionMenu
          title={t('invoices.vatForAll')}
          actions={vatOptions.map(({ value, label }) => ({
            label,
            onPress: () => changeEach(() => VAT_KINDS[value]),
          }))}
          onClose={close}
        />
      )}
      {setting === 'kpd' && (
        <ChoiceSheet
          title={t('invoices.kpdForRest')}
          searchLabel={t('invoices.searchKpd')}
          choices={kpdChoices}
          onChoose={(code) =>
            changeEach((line) => ({ classification_code: line.classification_code || (code ?? '') }))
          }
          onClose={close}
        />
      )}
    </>
  );
}
