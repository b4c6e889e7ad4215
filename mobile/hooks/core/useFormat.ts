import { type Day, showDay } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import { showDecimal, showEuro, showMoney, showQuantity } from '@cbq/domain/figures';
import type { Language } from '@cbq/domain/language';
import type { Cents } from '@cbq/domain/money';
import { useSyncExternalStore } from 'react';

import { currentLanguage, i18n } from '@/locales';

interface Format {
  language: Language;
  money: (amount: Cents | Decimal) => string;
  euro: (amount: Cents | Decimal) => string;
  quantity: (quantity: Decimal) => string;
  decimal: (value: Decimal | number) => string;
  day: (day: Day) => string;
}

const formatIn = (language: Language): Format => ({
  language,
  money: (amount) => showMoney(amount, language),
  euro: (amount) => showEuro(amount, language),
  quantity: (quantity) => showQuantity(quantity, language),
  decimal: (value) => showDecimal(String(value), language),
  day: (day) => showDay(day, language),
});

const FORMATS = { en: formatIn('en'), hr: formatIn('hr') };

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Figures and dates in the chosen language. Every row of a list calls it, so it avoids `useTranslation`'s work. */
export const useFormat = (): Format => FORMATS[useSyncExternalStore(onLanguageChange, currentLanguage)];
