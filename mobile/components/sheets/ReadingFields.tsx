import { DECIMAL_MARKS, ENCODINGS } from '@cbq/domain/sheets/mapping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportPreviewState, ReadSheet } from '@/hooks/sheets/useImportPreview';
import { layout } from '@/styles/theme';

import { CheckBox } from '../form/CheckBox';
import { SelectBox } from '../form/SelectBox';
import { TextBox } from '../form/TextBox';

interface ReadingFieldsProps {
  preview: ImportPreviewState;
  sheet: ReadSheet;
  pasting: boolean;
}

/** The sheet's header row and decimal mark, and the whole file's encoding and recognition. */
export function ReadingFields({ preview, sheet: { name, mapping }, pasting }: ReadingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { request, change, correct } = preview;
  const automatic = { value: '', label: t('sheets.automatic') };
  const isWorkbook = /\.xls[xm]?$/i.test(request?.file.name ?? '');
  return (
    <View style={layout.tightStack}>
      <View style={layout.columns}>
        <TextBox
          label={t('sheets.headerRow')}
          placeholder={t('sheets.noHeader')}
          inputMode="numeric"
          maxLength={7}
          selectTextOnFocus
          style={layout.fill}
          value={String(mapping.header_row ?? '')}
          onChange={(text) => correct(name, { header_row: Number(text.replace(/\D/g, '')) || null })}
        />
        <SelectBox
          label={t('sheets.decimalMark')}
          style={layout.fill}
          options={[
            automatic,
            { value: ',', label: t('sheets.comma') },
            { value: '.', label: t('sheets.point') },
          ]}
          value={mapping.decimal_mark ?? ''}
          onChange={(value) => correct(name, { decimal_mark: DECIMAL_MARKS.find((mark) => mark === value) })}
        />
      </View>
      {!pasting && !isWorkbook && (
        <SelectBox
          label={t('sheets.encoding')}
          hint={t('sheets.encodingHint')}
          options={[automatic, ...ENCODINGS.map((value) => ({ value, label: value }))]}
          value={request?.encoding ?? ''}
          onChange={(value) => change({ encoding: ENCODINGS.find((encoding) => encoding === value) })}
        />
      )}
      <CheckBox
        label={t('sheets.recognise')}
        hint={t('sheets.recogniseHint')}
        value={!!request?.recognise}
        onChange={(recognise) => change({ recognise })}
      />
    </View>
  );
}
