import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { LARGEST_TEXT_SCALE } from '@/styles/theme';

/**
 * A TextInput whose `selectTextOnFocus` holds on phones. iOS ignores that prop under `autoFocus`, and
 * Android selects again at the next layout, so that the second letter typed replaces the first.
 */
export function BareInput({
  ref,
  selectTextOnFocus,
  onFocus,
  ...input
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current as TextInput, []);
  return (
    <TextInput
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...input}
      ref={own}
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
      onFocus={(event) => {
        if (selectTextOnFocus && input.value) own.current?.setSelection(0, input.value.length);
        onFocus?.(event);
      }}
    />
  );
}
