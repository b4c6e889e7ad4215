import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { discardQuestion } from '@/hooks/core/useLeaveGuard';
import type { SchemaForm } from '@/hooks/core/useSchemaForm';
import { useWhenSaved } from '@/hooks/core/useWhenSaved';

import { ButtonPair } from '../buttons/ButtonPair';
import { Sheet } from '../dialogs/Sheet';
import { FormError } from './FormError';

interface FormSheetProps<V extends FieldValues> {
  title: string;
  form: SchemaForm<V>;
  onClose: () => void;
  /** Closes by default. */
  onSaved?: () => void;
  saveLabel?: string;
  children: ReactNode;
}

/** A short form in a sheet. Closing with unsaved typing asks first. */
export function FormSheet<V extends FieldValues>({
  title,
  form,
  onClose,
  onSaved = onClose,
  saveLabel,
  children,
}: FormSheetProps<V>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { unsaved, busy } = useWhenSaved(form.control, onSaved);
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirm(discardQuestion(t)))) onClose();
  };
  const footer = (
    <>
      <FormError control={form.control} />
      <ButtonPair label={saveLabel} busy={busy} onPress={form.submit} onCancel={close} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
    </Sheet>
  );
}
