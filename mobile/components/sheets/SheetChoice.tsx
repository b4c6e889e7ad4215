import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTicks } from '@/hooks/library/useTicks';
import type { ImportPreviewState } from '@/hooks/sheets/useImportPreview';
import { space } from '@/styles/theme';

import { ButtonPair } from '../buttons/ButtonPair';
import { Chip } from '../buttons/Chip';
import { Sheet } from '../dialogs/Sheet';
import { OpenerBox } from '../form/OpenerBox';
import { TickList } from '../library/TickList';

function SheetTicks({ preview, onClose }: { preview: ImportPreviewState; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const taken = preview.request?.sheets ?? preview.read.map(({ name }) => name);
  const ticks = useTicks((name) => taken.includes(name));
  const sheets = preview.sheets.map(({ name }) => name).filter(ticks.has);
  const rows = preview.sheets.map(({ name, hidden, reading }) => ({
    id: name,
    label: name,
    hint: [hidden && t('sheets.hidden'), reading && t('sheets.items', { count: reading.items })]
      .filter(Boolean)
      .join(' · '),
  }));
  const apply = (): void => {
    preview.change({ sheets });
    onClose();
  };
  return (
    <Sheet
      tall
      title={t('sheets.sheets')}
      onClose={onClose}
      footer={
        <ButtonPair
          label={t('common.done')}
          disabled={sheets.length === 0}
          onPress={apply}
          onCancel={onClose}
        />
      }
    >
      <TickList rows={rows} ticks={ticks} />
    </Sheet>
  );
}

interface SheetChoiceProps {
  preview: ImportPreviewState;
  /** The sheet whose columns and rows are in view. */
  shown: string | undefined;
  onShow: (name: string) => void;
}

/** Which of a workbook's sheets to take, and which of those to look at. */
export function SheetChoice({ preview, shown, onShow }: SheetChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { read, sheets } = preview;
  const hidden = sheets.filter((sheet) => sheet.hidden && read.some(({ name }) => name === sheet.name));
  return (
    <View>
      <OpenerBox
        label={t('sheets.sheets')}
        text={t('sheets.sheetsTaken', { taken: read.length, all: sheets.length })}
        icon="expand-more"
        hint={
          hidden.length > 0
            ? t('sheets.hiddenTaken', { names: hidden.map(({ name }) => name).join(', ') })
            : undefined
        }
        onPress={() => setChoosing(true)}
      />
      <ScrollView horizontal contentContainerStyle={styles.chips}>
        {read.map(({ name }) => (
          <Chip key={name} label={name} selected={name === shown} onPress={() => onShow(name)} />
        ))}
      </ScrollView>
      {choosing && <SheetTicks preview={preview} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm, paddingTop: space.xs } });
