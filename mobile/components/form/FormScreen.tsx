import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLeaveGuard } from '@/hooks/core/useLeaveGuard';
import type { SchemaForm } from '@/hooks/core/useSchemaForm';
import { useWhenSaved } from '@/hooks/core/useWhenSaved';
import { goBack } from '@/utils/navigation';

import { ButtonPair } from '../buttons/ButtonPair';
import { Screen, type ScreenProps } from '../layout/Screen';
import { FormError } from './FormError';

interface FormScreenProps<V extends FieldValues> extends ScreenProps {
  form: SchemaForm<V>;
  /** Goes back by default. */
  onSaved?: () => void;
  saveLabel?: string;
}

/** Fields over Cancel and Save. Leaving with unsaved typing asks first. */
export function FormScreen<V extends FieldValues>({
  form,
  onSaved,
  saveLabel,
  footer,
  ...screen
}: FormScreenProps<V>): ReactNode {
  const leave = (): void => goBack(screen.above);
  const { unsaved, busy } = useWhenSaved(form.control, () => (onSaved ?? leave)());
  useLeaveGuard(unsaved);
  return (
    <Screen
      {...screen}
      scroll
      footer={
        <>
          {footer}
          <FormError control={form.control} />
          <ButtonPair label={saveLabel} busy={busy} onPress={form.submit} onCancel={leave} />
        </>
      }
    />
  );
}
