import { COLUMN_USES, columnUseOf, reassignColumn } from '@cbq/domain/bring-in/columns';
import type { ImportTarget } from '@cbq/domain/sheets/mapping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportPreviewState, ReadSheet } from '@/hooks/sheets/useImportPreview';
import { space } from '@/styles/theme';

import { SelectBox } from '../form/SelectBox';
import { Group } from '../layout/Group';
import { AppText } from '../ui/AppText';

interface ColumnFieldsProps {
  preview: ImportPreviewState;
  sheet: ReadSheet;
  into: ImportTarget;
}

/** Each column of the sheet, under its heading or first value, with what it is read as. */
export function ColumnFields({ preview, sheet, into }: ColumnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { name, columns, mapping } = sheet;
  const uses = COLUMN_USES[into];
  const options = [
    { value: '', label: t('sheets.use_none') },
    ...uses.map((value) => ({ value, label: t(`sheets.use_${value}`) })),
  ];
  const assign = (letter: string, value: string): void =>
    preview.correct(
      name,
      reassignColumn(
        mapping,
        letter,
        uses.find((use) => use === value),
      ),
    );

  return (
    <Group title={t('sheets.columns')}>
      <View style={styles.grid}>
        {columns.map(({ letter, sample }) => (
          <View key={letter} style={styles.cell}>
            <AppText variant="small" tone="neutral" numberOfLines={1}>
              <AppText variant="small" bold>
                {letter}
              </AppText>
              {`  ${sample}`}
            </AppText>
            <SelectBox
              hideLabel
              label={t('sheets.column', { letter })}
              options={options}
              value={columnUseOf(mapping, letter) ?? ''}
              onChange={(value) => assign(letter, value)}
            />
          </View>
        ))}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  cell: { width: '48%', gap: space.xs },
});
