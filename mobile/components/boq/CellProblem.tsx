import { type BillColumn, cellReading } from '@cbq/domain/boq/cells';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CellActions } from '@/hooks/boq/useTableCursor';
import { useFormat } from '@/hooks/core/useFormat';
import { palette, space } from '@/styles/theme';

import { WhichNumber } from '../form/WhichNumber';
import { Banner } from '../ui/Banner';

interface CellProblemProps {
  text: string;
  column: BillColumn;
  cells: CellActions;
}

/** Why the open cell was not saved. It stands under the list, so it stays when the row is scrolled away. */
export function CellProblem({ text, column, cells }: CellProblemProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isFigure = column === 'quantity' || column === 'unit_price';
  const reading = isFigure ? cellReading(text, column, language) : undefined;
  if (reading?.kind === 'ambiguous') {
    const choose = (meant: string): void => {
      cells.type(meant);
      cells.step('down');
    };
    return (
      <View style={styles.question}>
        <WhichNumber reading={reading} onChoose={choose} />
      </View>
    );
  }
  return (
    <Banner
      tone="danger"
      message={t(isFigure && reading?.kind === 'invalid' ? `boq.unreadable_${column}` : 'boq.notSaved', {
        text,
      })}
      action={{ label: t('common.discard'), onPress: cells.cancel }}
    />
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end', paddingHorizontal: space.lg, backgroundColor: palette.warningTint },
});
