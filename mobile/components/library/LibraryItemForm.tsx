import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/styles/theme';
import { useRowForm } from '@/hooks/core/useRowForm';
import { DeleteButton } from '../form/DeleteButton';
import { FormScreen } from '../form/FormScreen';
import { KpdField } from '../invoices/KpdField';
import { TextField, DecimalField, UnitField, CheckField } from '../form/fields';
import type { ReactNode } from 'react';
import type { LibraryItem } from '@cbq/domain/models';

export function LibraryItemForm({ row }: { row?: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('library-items', row);
  const { control } = form;

  return (
    <FormScreen
      title={t(row ? 'library.edit' : 'library.new')}
      form={form}
      actions={<DeleteButton resource="library-items" row={row} />}
    >
      <TextField
        control={control}
        name="short_text"
        label={t('common.shortText')}
        required
        autoFocus={!row}
      />
      <View style={layout.columns}>
        <UnitField control={control} name="unit" label={t('common.unit')} style={layout.fill} />
        <DecimalField
          control={control}
          name="default_price"
          label={t('common.unitPrice')}
          suffix="€"
          style={layout.fill}
        />
      </View>
      <TextField control={control} name="description" label={t('common.description')} multiline />
      <TextField control={control} name="spec" label={t('library.spec')} multiline />
      <TextField control={control} name="category" label={t('library.category')} />
      <View style={layout.columns}>
        <TextField control={control} name="code" label={t('common.code')} style={layout.fill} />
        <KpdField control={control} name="classification_code" label={t('common.kpd')} style={layout.fill} />
      </View>
      <CheckField control={control} name="archived" label={t('library.archived')} />
    </FormScreen>
  );
}
