import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCanWrite } from '@/hooks/core/useStore';
import { layout } from '@/styles/theme';

import { NamedList } from '../data/NamedList';
import { TextField, UnitField } from '../form/fields';

export function MaterialList(): ReactNode {
  const { t } = useTranslation();
  return (
    <NamedList
      resource="materials"
      icon="category"
      texts={{
        add: t('stock.newMaterial'),
        empty: t('stock.noMaterials'),
        emptyHint: t(useCanWrite('materials') ? 'stock.firstMaterialHint' : 'stock.noMaterialsHint'),
      }}
      detailsOf={({ code, unit }) => [code, unit]}
      renderFields={(control, material) => (
        <>
          <TextField control={control} name="name" label={t('common.name')} required autoFocus={!material} />
          <View style={layout.columns}>
            <TextField
              control={control}
              name="code"
              label={t('common.code')}
              autoCorrect={false}
              style={layout.fill}
            />
            <UnitField control={control} name="unit" label={t('common.unit')} required style={layout.fill} />
          </View>
        </>
      )}
    />
  );
}
