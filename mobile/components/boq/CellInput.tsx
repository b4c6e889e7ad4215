import { cellText, type BillColumn, readCell } from '@cbq/domain/boq/cells';
import type { NodePatch } from '@cbq/domain/boq/operations';
import type { BoqNode } from '@cbq/domain/models';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, TextInput, type TextStyle } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space, textStyles } from '@/styles/theme';
import { showNotice } from '@/utils/notices';

interface CellInputProps {
  node: BoqNode;
  column: BillColumn;
  label: string;
  style: StyleProp<TextStyle>;
  onSave: (fields: NodePatch) => boolean;
  /** Goes this many rows down; 0 stops editing. */
  onLeave: (by: number) => void;
}

const KEY_STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

/** The table's one cell that is being typed in. Text that cannot be saved stays in it. */
export function CellInput({ node, column, label, style, onSave, onLeave }: CellInputProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [initial] = useState(() => cellText(node, column, language));
  const [text, setText] = useState(initial);
  const left = useRef(false);

  const leave = (by: number): void => {
    if (left.current) return;
    if (text !== initial) {
      const fields = readCell(text, column, language);
      if (!fields) showNotice(t('boq.unreadable', { text }), { tone: 'danger' });
      if (!fields || !onSave(fields)) return;
    }
    left.current = true;
    onLeave(by);
  };

  return (
    <TextInput
      autoFocus
      selectTextOnFocus
      blurOnSubmit={false}
      aria-label={label}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => leave(1)}
      onBlur={() => leave(0)}
      onKeyPress={(event) => {
        const by = KEY_STEPS[event.nativeEvent.key];
        if (by) {
          event.preventDefault();
          leave(by);
        } else if (event.nativeEvent.key === 'Escape') {
          left.current = true;
          onLeave(0);
        }
      }}
      style={[styles.input, layout.focused, style]}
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
  },
});
