import { nextRow } from '@cbq/domain/boq/finding';
import { isUnpriced, lacksQuantity, type Outline } from '@cbq/domain/boq/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BillEdits } from '@/hooks/boq/useBillEdits';
import type { BillView } from '@/hooks/boq/useBillView';
import type { Selection } from '@/hooks/boq/useSelection';
import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { AppText } from '../ui/AppText';

interface BillBarProps {
  outline: Outline;
  view: BillView;
  edits: BillEdits;
  selection: Selection;
  inOneLine: boolean;
  onAdd: () => void;
  onLibrary: () => void;
  onSelectionMenu: () => void;
}

const GAPS = [
  { label: 'boq.unpriced', passes: isUnpriced, counted: 'unpriced' },
  { label: 'boq.noQuantity', passes: lacksQuantity, counted: 'unmeasured' },
] as const;

/** The grand total, what is still missing, and the main actions. */
export function BillBar({
  outline: { rows, total, ...counts },
  view,
  edits,
  selection,
  inOneLine,
  onAdd,
  onLibrary,
  onSelectionMenu,
}: BillBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const gaps = GAPS.map((gap) => ({ ...gap, count: counts[gap.counted] }));

  return (
    <View style={[styles.bar, inOneLine && styles.line]}>
      <View style={[layout.wrap, styles.figures, inOneLine && layout.fill]}>
        {gaps.map(
          ({ label, passes, count }) =>
            count > 0 && (
              <Chip
                key={label}
                label={t(label, { count })}
                onPress={() => {
                  const next = nextRow(rows, [...view.revealed][0], passes);
                  if (next) view.reveal([next.node.id]);
                }}
              />
            ),
        )}
        <View style={[layout.row, styles.total]}>
          <AppText bold>{t('common.total')}</AppText>
          <AppText testID="grand-total" variant="total" tone="primary" figure>
            {format.euro(total)}
          </AppText>
        </View>
      </View>
      {(edits.editable || selection.active) && (
        <View style={[layout.row, styles.tight, inOneLine && styles.actions]}>
          {edits.editable && (
            <>
              <IconButton
                icon="undo"
                label={t('common.undo')}
                disabled={!edits.canUndo}
                onPress={() => edits.step('undo')}
              />
              <IconButton
                icon="redo"
                label={t('common.redo')}
                disabled={!edits.canRedo}
                onPress={() => edits.step('redo')}
              />
            </>
          )}
          {selection.active ? (
            <>
              <PushButton label={t('common.done')} variant="quiet" onPress={selection.end} />
              <PushButton
                label={`${t('boq.actions')} (${selection.ids.size})`}
                disabled={selection.ids.size === 0}
                onPress={onSelectionMenu}
                style={layout.fill}
              />
            </>
          ) : (
            <>
              <IconButton icon="add" label={t('common.add')} onPress={onAdd} />
              <PushButton
                variant="add"
                label={t('boq.insertFromLibrary')}
                onPress={onLibrary}
                style={layout.fill}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.ground,
  },
  line: { flexDirection: 'row-reverse', alignItems: 'center', gap: space.xxl },
  figures: { rowGap: 0 },
  total: { flexGrow: 1, justifyContent: 'flex-end' },
  actions: { width: 380 },
  tight: { gap: space.xs },
});
