import { type Decimal, roundTo } from './decimal';
import { type Language, NUMBER_MARKS } from './language';
import { type Cents, fromCents, MONEY_PLACES, QUANTITY_PLACES } from './money';

// Intl would need a float on Hermes, which loses cents on large totals.
export function showDecimal(value: Decimal, language: Language): string {
  const { decimal, group } = NUMBER_MARKS[language];
  const [whole = '', fraction] = value.split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? decimal + fraction : '');
}

export function showMoney(amount: Cents | Decimal, language: Language): string {
  return showDecimal(
    typeof amount === 'bigint' ? fromCents(amount) : roundTo(amount, MONEY_PLACES),
    language,
  );
}

export function showEuro(amount: Cents | Decimal, language: Language): string {
  const figure = showMoney(amount, language);
  return language === 'hr' ? `${figure}\u00a0€` : figure.replace(/^-?/, '$&€');
}

/** Two decimals, and a third when it is not zero. */
export function showQuantity(quantity: Decimal, language: Language): string {
  return showDecimal(roundTo(quantity, QUANTITY_PLACES).replace(/0$/, ''), language);
}

/** Two decimals and no grouping, which would get in the way of typing. */
export function showMoneyForTyping(value: Decimal, language: Language): string {
  return roundTo(value, MONEY_PLACES).replace('.', NUMBER_MARKS[language].decimal);
}

/** The shortest text that reads back as this value without a question. */
export function showForTyping(value: Decimal, language: Language): string {
  const short = value.includes('.') ? value.replace(/\.?0*$/, '') : value;
  return short.replace('.', NUMBER_MARKS[language].decimal);
}
