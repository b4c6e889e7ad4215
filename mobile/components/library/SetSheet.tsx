import type { LibrarySet } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useTable } from '@/hooks/core/useStore';
import { layout, palette } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { DeleteRow } from '../form/DeleteRow';
import { DecimalField, TextField, UnitField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

export function SetSheet({ set, onClose }: { set: LibrarySet; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const items = useTable('library-items');
  const form = useRowForm('library-sets', set);
  const { control } = form;
  const parts = useFieldArray({ control, name: 'lines' });

  return (
    <FormSheet title={t('library.editSet')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} required />
      <UnitField control={control} name="unit" label={t('common.unit')} hint={t('library.factorsHint')} />
      {parts.fields.map(({ id, library_item_id }, at) => (
        <View key={id} style={[layout.row, { alignItems: 'flex-end' }]}>
          <DecimalField
            control={control}
            name={`lines.${at}.factor`}
            label={items.get(library_item_id)?.short_text ?? t('library.partMissing')}
            suffix={items.get(library_item_id)?.unit}
            style={layout.fill}
          />
          <IconButton
            icon="delete-outline"
            label={t('common.remove')}
            color={palette.dangerDark}
            disabled={parts.fields.length === 1}
            onPress={() => parts.remove(at)}
          />
        </View>
      ))}
      <DeleteRow resource="library-sets" row={set} onDeleted={onClose} />
    </FormSheet>
  );
}
