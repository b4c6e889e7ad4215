import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditWords } from '@/hooks/sync/useEditWords';
import { typedFields, useFixForm } from '@/hooks/sync/useFixForm';
import type { Edit } from '@/services/store/editQueue';
import { fieldKind } from '@/services/store/fieldKinds';
import type { Step } from '@/services/store/steps';

import { DayField, DecimalField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Banner } from '../ui/Banner';

interface FixSheetProps {
  edit: Edit;
  step: Step;
  onClose: () => void;
}

export function FixSheet({ edit, step, onClose }: FixSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fieldName } = useEditWords();
  const form = useFixForm(edit, step);
  return (
    <FormSheet title={t('sync.fixTitle')} form={form} saveLabel={t('sync.sendAgain')} onClose={onClose}>
      <Banner tone="danger" message={edit.refusal?.message ?? ''} />
      {typedFields(step).map((name) => {
        const field = { control: form.control, name, label: fieldName(step.resource, name) };
        const kind = fieldKind(name);
        if (kind === 'decimal') return <DecimalField key={name} {...field} signed />;
        if (kind === 'day') return <DayField key={name} {...field} />;
        return <TextField key={name} {...field} multiline={name === 'description' || name === 'spec'} />;
      })}
    </FormSheet>
  );
}
