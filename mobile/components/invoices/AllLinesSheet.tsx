import { VAT_KINDS } from '@cbq/domain/invoices/vat';
import type { Invoice, InvoiceLine } from '@cbq/domain/models/invoice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { attempt } from '@/hooks/core/attempt';
import { useKpdChoices } from '@/hooks/invoices/useKpdCodes';
import { useVatOptions } from '@/hooks/invoices/useVatOptions';

import { ActionMenu } from '../dialogs/ActionMenu';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';

export type LineSetting = 'vat' | 'kpd';

interface AllLinesSheetProps {
  invoice: Invoice;
  setting: LineSetting;
  onClose: () => void;
}

/** A certificate can bring thousands of lines, so VAT and KPD can be set for all at once. */
export function AllLinesSheet({ invoice, setting, onClose }: AllLinesSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const vatOptions = useVatOptions();
  const kpdChoices = useKpdChoices();
  const changeEach = (change: (line: InvoiceLine) => Partial<InvoiceLine>): boolean =>
    attempt(() =>
      workspace.update('invoices', invoice, {
        lines: invoice.lines.map((line) => ({ ...line, ...change(line) })),
      }),
    );

  return setting === 'vat' ? (
    <ActionMenu
      title={t('invoices.vatForAll')}
      actions={vatOptions.map(({ value, label }) => ({
        label,
        onPress: () => changeEach(() => VAT_KINDS[value]),
      }))}
      onClose={onClose}
    />
  ) : (
    <ChoiceSheet
      title={t('invoices.kpdForRest')}
      searchLabel={t('invoices.searchKpd')}
      choices={kpdChoices}
      onChoose={(code) =>
        changeEach((line) => ({ classification_code: line.classification_code || (code ?? '') }))
      }
      onClose={onClose}
    />
  );
}
