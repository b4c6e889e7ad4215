import { compareText } from '@cbq/domain/text';
import { unifyUnit } from '@cbq/domain/units';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRows } from '@/hooks/core/useStore';
import type { ResultFilter } from '@/hooks/picker/useResults';
import { layout, space } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { type Choice, ChoiceSheet } from '../dialogs/ChoiceSheet';

export function FilterChips({
  filter,
  onChange,
}: {
  filter: ResultFilter;
  onChange: (filter: ResultFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const items = useRows('library-items');
  const [choosing, setChoosing] = useState<'category' | 'unit'>();
  const names = { category: t('picker.category'), unit: t('common.unit') };
  const choicesOf = (field: 'category' | 'unit'): Choice[] => {
    const written = [...new Set(items.map((item) => item[field]))].filter(Boolean);
    return [...new Set(field === 'unit' ? written.map(unifyUnit) : written)]
      .sort(compareText)
      .map((id) => ({ id, label: id }));
  };

  return (
    <View style={[layout.row, styles.chips]}>
      <Chip
        icon="star"
        label={t('picker.onlyFavourites')}
        selected={!!filter.favourites}
        onPress={() => onChange({ ...filter, favourites: !filter.favourites })}
      />
      {(['category', 'unit'] as const).map((field) => (
        <Chip
          key={field}
          label={filter[field] ?? names[field]}
          selected={!!filter[field]}
          onPress={() => setChoosing(field)}
        />
      ))}
      {choosing && (
        <ChoiceSheet
          title={names[choosing]}
          choices={choicesOf(choosing)}
          noneLabel={t('common.all')}
          value={filter[choosing] ?? null}
          onChoose={(value) => onChange({ ...filter, [choosing]: value })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: space.md } });
