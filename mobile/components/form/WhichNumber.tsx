import type { Decimal } from '@cbq/domain/decimal';
import { showForTyping } from '@cbq/domain/figures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { AppText } from '../ui/AppText';

interface WhichNumberProps {
  reading: { asDecimal: Decimal; asThousands: Decimal };
  /** Gets text that reads only one way. */
  onChoose: (text: string) => void;
}

/** Asks about a figure such as 1.250, which could be wrong a thousandfold. */
export function WhichNumber({ reading, onChoose }: WhichNumberProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <View style={layout.wrap}>
      <AppText variant="small" tone="warning" role="alert">
        {t('common.whichNumber')}
      </AppText>
      {[reading.asDecimal, reading.asThousands].map((value) => {
        const text = showForTyping(value, language);
        return <Chip key={value} label={text} onPress={() => onChoose(text)} />;
      })}
    </View>
  );
}
