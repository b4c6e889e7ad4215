import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/theme';

import { TextField } from './fields';

/** The street, postal code and city of a company or a partner. */
export function AddressFields<V extends FieldValues>({
  control,
  required,
}: {
  control: Control<V>;
  required?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const field = (name: string): { control: Control<V>; name: FieldPath<V> } => ({
    control,
    name: name as FieldPath<V>,
  });
  return (
    <>
      <TextField {...field('address')} label={t('common.address')} required={required} />
      <View style={layout.columns}>
        <TextField {...field('postal_code')} label={t('common.postalCode')} style={styles.postalCode} />
        <TextField {...field('city')} label={t('common.city')} style={layout.fill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ postalCode: { width: 120 } });
