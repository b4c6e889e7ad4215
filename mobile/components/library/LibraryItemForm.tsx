import type { LibraryItem } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowForm } from '@/hooks/core/useRowForm';
import { layout } from '@/styles/theme';

import { RichTextField } from '../detail/RichTextField';
import { ShortTextField } from '../detail/ShortTextField';
import { DeleteButton } from '../form/DeleteButton';
import { CheckField, DecimalField, TextField, UnitField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { KpdField } from '../invoices/KpdField';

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
      <ShortTextField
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
      <RichTextField control={control} name="spec" label={t('library.spec')} />
      <TextField control={control} name="category" label={t('library.category')} />
      <TextField control={control} name="code" label={t('common.code')} />
      <KpdField control={control} name="classification_code" label={t('common.kpd')} />
      <CheckField control={control} name="archived" label={t('library.archived')} />
    </FormScreen>
  );
}
