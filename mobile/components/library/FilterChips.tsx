import { type LibraryFilter, valuesOf } from '@cbq/domain/library/filter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTable } from '@/hooks/core/useStore';
import { layout, space } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';

interface FilterChipsProps {
  filter: LibraryFilter;
  views: readonly NonNullable<LibraryFilter['only']>[];
  onChange: (filter: LibraryFilter) => void;
}

export function FilterChips({ filter, views, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const items = useTable('library-items');
  const [choosing, setChoosing] = useState<'category' | 'unit'>();
  const names = { category: t('library.category'), unit: t('common.unit') };

  return (
    <View style={[layout.wrap, styles.chips]}>
      {views.map((view) => (
        <Chip
          key={view}
          label={t(`library.${view}`)}
          selected={filter.only === view}
          onPress={() => onChange({ ...filter, only: filter.only === view ? undefined : view })}
        />
      ))}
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
          choices={valuesOf(items.values(), choosing).map((id) => ({ id, label: id }))}
          noneLabel={t('common.all')}
          value={filter[choosing] ?? null}
          onChoose={(value) => onChange({ ...filter, [choosing]: value ?? undefined })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, columnGap: space.xs } });
