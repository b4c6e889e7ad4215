import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useStableCallback } from '@/hooks/core/useStableCallback';

import { TextBox, type TextBoxProps } from '../form/TextBox';
import type { KeyTarget } from './FormulaKeys';

interface Caret {
  start: number;
  end: number;
}

/** Takes digits from the number pad and operators from `FormulaKeys`, which type at its caret. */
export function FormulaBox({
  onActive,
  ref,
  ...box
}: TextBoxProps & { onActive: (target: KeyTarget) => void }): ReactNode {
  const input = useRef<TextInput>(null);
  const caret = useRef<Caret>(undefined);
  // Set only until the next keystroke or tap, since a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Caret>();
  useImperativeHandle(ref, () => input.current as TextInput, []);

  const insert = useStableCallback((symbol: string) => {
    const { value } = box;
    const { start, end } = caret.current ?? { start: value.length, end: value.length };
    caret.current = { start: start + 1, end: start + 1 };
    input.current?.focus();
    box.onChange(value.slice(0, start) + symbol + value.slice(end));
    setPlaced(caret.current);
  });

  return (
    <TextBox
      {...box}
      ref={input}
      keyboardType="decimal-pad"
      autoCorrect={false}
      autoComplete="off"
      selection={placed}
      onSelectionChange={({ nativeEvent }) => {
        caret.current = nativeEvent.selection;
        setPlaced(undefined);
      }}
      onFocus={() => onActive({ insert })}
    />
  );
}
