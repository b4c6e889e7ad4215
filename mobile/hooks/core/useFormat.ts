import { type Day, showDay } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import { showDecimal, showEuro, showMoney, showQuantity } from '@cbq/domain/figures';
import type { Language } from '@cbq/domain/language';
import type { Cents } from '@cbq/domain/money';
import { useTranslation } from 'react-i18next';

export interface Format {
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

/** Figures and dates in the chosen language. */
export const useFormat = (): Format => FORMATS[useTranslation().i18n.language as Language];
