import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTicks } from '@/hooks/library/useTicks';
import type { ImportPreviewState } from '@/hooks/sheets/useImportPreview';
import { layout } from '@/styles/theme';

import { ButtonPair } from '../buttons/ButtonPair';
import { Sheet } from '../dialogs/Sheet';
import { OpenerBox } from '../form/OpenerBox';
import { SelectBox } from '../form/SelectBox';
import { TickList } from '../library/TickList';
import { Banner } from '../ui/Banner';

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
    <View style={layout.tightStack}>
      <View style={layout.columns}>
        <OpenerBox
          label={t('sheets.sheets')}
          text={t('sheets.sheetsTaken', { taken: read.length, all: sheets.length })}
          icon="expand-more"
          style={layout.fill}
          onPress={() => setChoosing(true)}
        />
        {shown !== undefined && (
          <SelectBox
            label={t('sheets.sheetShown')}
            style={layout.fill}
            options={read.map(({ name }) => ({ value: name, label: name }))}
            value={shown}
            onChange={onShow}
          />
        )}
      </View>
      {hidden.length > 0 && (
        <Banner
          icon="visibility-off"
          message={t('sheets.hiddenTaken', { names: hidden.map(({ name }) => name).join(', ') })}
        />
      )}
      {choosing && <SheetTicks preview={preview} onClose={() => setChoosing(false)} />}
    </View>
  );
}
