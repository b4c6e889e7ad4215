import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';

/** Why the form was not saved. It stands by the button, since the marked field may be out of sight. */
export function FormError<V extends FieldValues>({ control }: { control: Control<V> }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  return (
    Object.keys(errors).length > 0 && (
      <Banner tone="danger" message={errors.root?.message ?? t('common.checkFields')} />
    )
  );
}
