import { type BillColumn, type CellStep, cellText } from '@cbq/domain/boq/cells';
import type { BoqNode } from '@cbq/domain/models';
import { type ReactNode, useEffect, useState } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';

import type { CellActions } from '@/hooks/boq/useTableCursor';
import { useFormat } from '@/hooks/core/useFormat';
import { palette, space, textStyles } from '@/styles/theme';

import { BareInput } from '../form/BareInput';

interface CellInputProps {
  node: BoqNode;
  column: BillColumn;
  label: string;
  /** Typed earlier, and not saved. */
  refusedText: string | undefined;
  cells: CellActions;
  style: StyleProp<TextStyle>;
}

/** Left and right move the caret while it is inside the text, and otherwise go to the next cell. */
function stepOf(event: TextInputKeyPressEvent): CellStep | undefined {
  if (Platform.OS !== 'web') return undefined;
  const { key, shiftKey, target } = event.nativeEvent as unknown as KeyboardEvent;
  const { selectionStart, selectionEnd, value } = target as HTMLInputElement;
  if (key === 'Tab') return shiftKey ? 'left' : 'right';
  if (shiftKey) return key === 'Enter' ? 'up' : undefined;
  if (key === 'ArrowLeft' && selectionStart === 0) return 'left';
  if (key === 'ArrowRight' && selectionEnd === value.length) return 'right';
  return ({ ArrowUp: 'up', ArrowDown: 'down' } as const)[key];
}

/** The table's one cell that is being typed in. */
export function CellInput({ node, column, label, refusedText, cells, style }: CellInputProps): ReactNode {
  const { language } = useFormat();
  const [text, setText] = useState(() => refusedText ?? cellText(node, column, language));
  const { id } = node;
  // A row that scrolls away is recycled without a blur.
  useEffect(() => () => cells.leave({ id, column }), [cells, id, column]);

  return (
    <BareInput
      autoFocus
      selectTextOnFocus
      blurOnSubmit={false}
      aria-label={label}
      aria-invalid={refusedText !== undefined}
      value={text}
      onChangeText={(next) => {
        setText(next);
        cells.type(next);
      }}
      onSubmitEditing={() => cells.step('down')}
      onBlur={() => cells.leave({ id, column })}
      onKeyPress={(event) => {
        if (event.nativeEvent.key === 'Escape') return cells.cancel();
        const step = stepOf(event);
        if (!step) return;
        event.preventDefault();
        cells.step(step);
      }}
      style={[styles.input, refusedText !== undefined && styles.refused, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.small,
    minHeight: 40,
    paddingHorizontal: space.sm,
    color: palette.text,
    backgroundColor: palette.ground,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: palette.primary,
  },
  refused: { outlineColor: palette.dangerDark },
});
