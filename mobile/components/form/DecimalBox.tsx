import { DECIMAL_PATTERN, type Decimal } from '@cbq/domain/decimal';
import { showForTyping, showMoneyForTyping } from '@cbq/domain/figures';
import { readTypedNumber } from '@cbq/domain/typed-number';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';

import type { InputProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';
import { WhichNumber } from './WhichNumber';

interface DecimalBoxProps extends InputProps<Decimal | null>, Omit<TextBoxProps, 'value' | 'onChange'> {
  /** The figure may be negative, so the keypad needs a minus. */
  signed?: boolean;
}

/**
 * Gives a `Decimal`, null when empty, and for any other text a value that no schema accepts.
 * With a suffix in euros, it shows the cents unless it is being typed in.
 */
export function DecimalBox({ value, onChange, signed, ...box }: DecimalBoxProps): ReactNode {
  const { language } = useFormat();
  const [typed, setTyped] = useState<{ text: string; value: Decimal | null }>();
  const inEuros = box.suffix?.startsWith('€');
  const show = inEuros ? showMoneyForTyping : showForTyping;
  const stored = value && DECIMAL_PATTERN.test(value) ? show(value, language) : (value?.slice(1) ?? '');
  const text = typed && typed.value === value ? typed.text : stored;
  const reading = readTypedNumber(text, language);

  const type = (next: string): void => {
    const read = readTypedNumber(next, language);
    const result = read.kind === 'number' ? read.value : read.kind === 'empty' ? null : `?${next}`;
    setTyped({ text: next, value: result });
    onChange(result);
  };
  const keyboardType = signed
    ? Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const)
    : 'decimal-pad';

  return (
    <TextBox
      selectTextOnFocus
      {...box}
      error={reading.kind === 'ambiguous' ? undefined : box.error}
      keyboardType={keyboardType}
      value={text}
      onChange={type}
      onBlur={(event) => {
        if (inEuros) setTyped(undefined);
        box.onBlur?.(event);
      }}
    >
      {reading.kind === 'ambiguous' && <WhichNumber reading={reading} onChoose={type} />}
    </TextBox>
  );
}
