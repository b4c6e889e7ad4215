import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useKpdChoices } from '@/hooks/invoices/useKpdCodes';

import { ChoiceBox } from '../form/ChoiceBox';
import type { InputProps } from '../form/FieldFrame';
import { bind } from '../form/fields';

function KpdBox({ onChange, ...box }: InputProps<string>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceBox
      {...box}
      choices={useKpdChoices(box.value)}
      noneLabel={t('common.none')}
      searchLabel={t('invoices.searchKpd')}
      onChange={(code) => onChange(code ?? '')}
    />
  );
}

/** Picks a KPD code by its digits or its words. */
export const KpdField = bind(KpdBox);
