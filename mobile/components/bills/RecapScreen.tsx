import { type RecapLine, recapOf } from '@cbq/domain/boq/recap';
import type { Boq } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutline } from '@/hooks/boq/useOutline';
import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, radius, space } from '@/styles/theme';

import { DataTable, type TableColumn } from '../data/DataTable';
import { TotalLine } from '../data/TotalLine';
import { Group } from '../layout/Group';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

function ShareBar({ title, share }: RecapLine): ReactNode {
  const format = useFormat();
  // A discount makes a share negative, and can lift another above the whole.
  const percent = Math.min(100, Math.max(0, Number(share)));
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <AppText variant="small" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        <AppText variant="small" figure>{`${format.decimal(share ?? 0)} %`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function RecapScreen({ bill }: { bill: Boq }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const outline = useOutline(bill.id);
  const lines = recapOf(outline, t('detail.looseItems'));
  const columns: TableColumn<RecapLine>[] = [
    { title: t('detail.section'), width: 110, grow: true, cell: ({ title }) => title },
    { title: t('common.amount'), width: 104, figure: true, cell: ({ amount }) => format.money(amount) },
  ];
  return (
    <Screen
      scroll
      title={t('detail.recap')}
      subtitle={bill.title}
      footer={<TotalLine label={t('common.total')} value={format.euro(outline.total)} />}
    >
      {lines.length === 0 ? (
        <EmptyState icon="bar-chart" title={t('detail.emptyRecap')} hint={t('detail.emptyRecapHint')} />
      ) : (
        <DataTable inline columns={columns} rows={lines} keyOf={({ id }) => id} />
      )}
      {outline.total > 0n && (
        <Group title={t('detail.shares')}>
          {lines.map((line) => (
            <ShareBar key={line.id} {...line} />
          ))}
        </Group>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: palette.primaryTint },
  bar: { height: space.md, backgroundColor: palette.primary },
});
