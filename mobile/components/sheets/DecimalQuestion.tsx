import { showForTyping } from '@cbq/domain/figures';
import { readFigure } from '@cbq/domain/sheets/figures';
import { DECIMAL_MARKS } from '@cbq/domain/sheets/mapping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import type { ImportPreviewState } from '@/hooks/sheets/useImportPreview';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { Banner } from '../ui/Banner';

/** Asks about the first sheet whose figures, such as 1.250, could be wrong a thousandfold. */
export function DecimalQuestion({ preview }: { preview: ImportPreviewState }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const sheet = preview.read.find(({ doubt }) => doubt);
  if (!sheet?.doubt) return null;
  const { name, doubt } = sheet;
  const question = t('sheets.whichFigure', doubt);
  return (
    <View style={layout.tightStack}>
      <Banner tone="warning" message={preview.sheets.length > 1 ? `${name}: ${question}` : question} />
      <View style={layout.row}>
        {DECIMAL_MARKS.map((decimal_mark) => {
          const reading = readFigure(doubt.text, decimal_mark);
          return (
            reading.kind === 'number' && (
              <PushButton
                key={decimal_mark}
                variant="tinted"
                label={showForTyping(reading.value, language)}
                style={layout.fill}
                onPress={() => preview.correct(name, { decimal_mark })}
              />
            )
          );
        })}
      </View>
    </View>
  );
}
