import { flaggedItems } from '@cbq/domain/bring-in/report';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import type { ImportResult } from '@/hooks/sheets/useImportRun';
import { layout, space } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { Banner } from '../ui/Banner';
import { BillTotals, LibraryCounts } from './ResultSummary';
import { SheetRowLine, type SheetRowLineProps } from './SheetRowLine';

/** What needs the user's eye comes first. */
const LISTS = ['rejected', 'flagged', 'items', 'skipped'] as const;
const KINDS = { rejected: 'rejected', flagged: 'item', items: 'item', skipped: 'skipped' } as const;

export function ResultStep({
  result,
  namesSheets,
}: {
  result: ImportResult;
  namesSheets: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lists = LISTS.filter((name) => result[name].length > 0);
  const [list, setList] = useState(lists[0] ?? 'items');
  const rows = useMemo(() => (list === 'flagged' ? flaggedItems(result) : result[list]), [result, list]);
  const { imported, rejected } = result;
  const head = (
    <View style={[layout.column, layout.padded, layout.stack, styles.head]}>
      <Banner
        tone={rejected.length > 0 ? 'warning' : 'success'}
        message={[
          t('sheets.imported', { count: imported }),
          rejected.length > 0 && `${t('sheets.rejectedRows', { count: rejected.length })}.`,
        ]
          .filter(Boolean)
          .join(' ')}
      />
      {'top_ids' in result ? (
        <BillTotals result={result} namesSheet={namesSheets} />
      ) : (
        <LibraryCounts result={result} />
      )}
      <View style={[layout.wrap, styles.chips]}>
        {lists.map((name) => (
          <Chip
            key={name}
            label={`${t(`sheets.list_${name}`)} (${format.decimal(result[name].length)})`}
            selected={name === list}
            onPress={() => setList(name)}
          />
        ))}
      </View>
    </View>
  );
  return (
    <FlashList<Omit<SheetRowLineProps, 'kind'>>
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={head}
      renderItem={({ item }) => (
        <View style={[layout.column, styles.slot]}>
          <SheetRowLine {...item} kind={KINDS[list]} sheet={namesSheets ? item.sheet : undefined} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: 0 },
  chips: { rowGap: 0 },
  slot: { paddingHorizontal: space.lg },
});
