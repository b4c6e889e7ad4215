import type { LibraryItem } from '@cbq/domain/models';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useCanWrite, useRow } from '@/hooks/core/useStore';

import { PushButton } from '../buttons/PushButton';
import { DecimalField, TextField, UnitField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface CreateItemProps {
  title: string;
  onCreated: (item: LibraryItem) => void;
}

function NewItemSheet({ title, onCreated, onClose }: CreateItemProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('library-items', undefined, { short_text: title });
  const item = useRow('library-items', form.id);
  const finish = (): void => {
    onClose();
    if (item) onCreated(item);
  };
  return (
    <FormSheet title={t('picker.createItem')} form={form} onClose={onClose} onSaved={finish}>
      <TextField control={form.control} name="short_text" label={t('common.shortText')} required />
      <UnitField control={form.control} name="unit" label={t('common.unit')} />
      <DecimalField control={form.control} name="default_price" label={t('common.unitPrice')} suffix="€" />
    </FormSheet>
  );
}

/** Makes the library item that a search did not find. It stays mounted, since the new item ends the miss. */
export function CreateItemButton({ offered, ...props }: CreateItemProps & { offered: boolean }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const allowed = useCanWrite('library-items');
  return (
    <>
      {offered && allowed && (
        <PushButton
          variant="tinted"
          icon="add"
          label={t('picker.createItem')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <NewItemSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
