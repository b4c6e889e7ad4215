import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Safari drops a selection that is made during the focus, so it is made again unless typing has begun. */
function selectAll(box: HTMLInputElement): void {
  box.select();
  const again = setTimeout(() => box.matches(':focus') && box.select());
  box.addEventListener('input', () => clearTimeout(again), { once: true });
}

/** React Native Web's `selectTextOnFocus` selects only later, and a busy page then loses the first keys. */
export function BareInput({
  selectTextOnFocus,
  onFocus,
  ...input
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  return (
    <TextInput
      {...input}
      onFocus={(event) => {
        if (selectTextOnFocus) selectAll(event.target as unknown as HTMLInputElement);
        onFocus?.(event);
      }}
    />
  );
}
