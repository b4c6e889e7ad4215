import { totalGap } from '@cbq/domain/bring-in/report';
import { isZero } from '@cbq/domain/decimal';
import type { BoqImportResult, LibraryImportResult } from '@cbq/domain/sheets/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { SummaryStrip } from '../data/SummaryStrip';
import { TotalLine } from '../data/TotalLine';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

/** Our total beside the workbook's own, which need not be the sum of its rows. */
export function BillTotals({
  result,
  namesSheet,
}: {
  result: BoqImportResult;
  namesSheet: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { total, stated_total: stated, rounding } = result;
  if (result.without_prices) return <Banner message={t('sheets.noPrices')} />;
  const { gap, unexplained } = totalGap(result);
  const notes = [
    stated && t(namesSheet ? 'sheets.statedOnSheet' : 'sheets.statedInRow', stated),
    !isZero(rounding) && t('sheets.rounding', { amount: format.euro(rounding) }),
    unexplained && t('sheets.differenceHint'),
  ].filter(Boolean);
  return (
    <View testID="import-totals" style={layout.tightStack}>
      <TotalLine label={t('common.total')} value={format.euro(total)} />
      {stated && <TotalLine minor label={t('sheets.statedTotal')} value={format.euro(stated.amount)} />}
      {gap !== 0n && <TotalLine minor label={t('sheets.difference')} value={format.euro(gap)} />}
      {notes.length > 0 && (
        <AppText variant="small" tone="neutral">
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
}

export function LibraryCounts({ result }: { result: LibraryImportResult }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [created, updated] = [result.created_ids.length, result.updated.length];
  return (
    <SummaryStrip
      figures={[
        { label: t('sheets.created'), value: format.decimal(created) },
        { label: t('sheets.updated'), value: format.decimal(updated) },
        { label: t('sheets.unchanged'), value: format.decimal(result.imported - created - updated) },
      ]}
    />
  );
}
