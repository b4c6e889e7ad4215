import { type ReactNode, useState } from 'react';

import { bind } from '../form/fields';
import { TextBox, type TextBoxProps } from '../form/TextBox';

/** About as many as a field holds on a phone. */
export const LETTERS_A_LINE = 40;

function ShortTextBox(box: TextBoxProps): ReactNode {
  // Settled once, since changing it would take the focus away.
  const [wraps] = useState((box.value ?? '').length > LETTERS_A_LINE);
  return <TextBox {...box} multiline={wraps} blurOnSubmit />;
}

/** One line of text, which wraps if it was long to begin with. */
export const ShortTextField = bind(ShortTextBox);
