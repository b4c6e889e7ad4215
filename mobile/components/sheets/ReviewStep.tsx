import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/core/useIsWide';
import type { ImportWizardState } from '@/hooks/sheets/useImportWizard';
import { layout, palette } from '@/styles/theme';

import { Group } from '../layout/Group';
import { Banner } from '../ui/Banner';
import { ColumnFields } from './ColumnFields';
import { ReadingFields } from './ReadingFields';
import { SheetChoice } from './SheetChoice';
import { SheetRowLine } from './SheetRowLine';

/** The guesses to correct, and the rows as they will be read: side by side on a wide window. */
export function ReviewStep({ wizard, pasting }: { wizard: ImportWizardState; pasting: boolean }): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { preview, into, withPrices } = wizard;
  const [shownName, show] = useState<string>();
  const sheet = preview.read.find(({ name }) => name === shownName) ?? preview.read[0];

  const choices = (
    <>
      {!withPrices && <Banner message={t('sheets.noPrices')} />}
      {preview.sheets.length > 1 && <SheetChoice preview={preview} shown={sheet?.name} onShow={show} />}
      {sheet ? (
        <ColumnFields {...{ preview, sheet, into }} />
      ) : (
        preview.progress === undefined && <Banner tone="warning" message={t('sheets.noSheets')} />
      )}
    </>
  );
  const reading = sheet && <ReadingFields {...{ preview, sheet, pasting }} />;
  const rows = sheet && (
    <Group title={t('sheets.preview')}>
      {sheet.items === 0 && <Banner tone="warning" message={t('sheets.noItems')} />}
      <View testID="preview" style={preview.progress !== undefined && styles.stale}>
        {sheet.rows.map((row) => (
          <SheetRowLine key={row.row} {...row} into={into} price={withPrices ? row.price : null} />
        ))}
      </View>
    </Group>
  );

  const padded = [layout.padded, layout.stack];
  if (!wide)
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={padded}>
        {choices}
        {reading}
        {rows}
      </ScrollView>
    );
  return (
    <View style={styles.sides}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.settings} contentContainerStyle={padded}>
        {choices}
        {reading}
      </ScrollView>
      <ScrollView tabIndex={0} style={layout.fill} contentContainerStyle={padded}>
        {rows}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  settings: { width: 440, flexGrow: 0, borderRightWidth: 1, borderColor: palette.border },
  stale: { opacity: 0.5 },
});
