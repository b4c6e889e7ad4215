import { isExtraWork } from '@cbq/domain/certificates/statement';
import type { CertificateLine } from '@cbq/domain/models/certificate';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LineFilter } from '@/hooks/certificates/useLineFilter';
import { useFormat } from '@/hooks/core/useFormat';
import { useIsWide } from '@/hooks/core/useIsWide';
import { layout, space } from '@/styles/theme';

import { CardList } from '../data/CardList';
import { DataTable, type TableColumn } from '../data/DataTable';
import { AppText } from '../ui/AppText';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';

const QUANTITIES = ['contracted', 'previous', 'period', 'cumulative'] as const;

function LineTitle({ line, variant }: { line: CertificateLine; variant?: 'small' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.title]}>
      <AppText bold variant={variant} numberOfLines={3} style={layout.fill}>
        {line.number} {line.short_text}
      </AppText>
      {isExtraWork(line) && <Pill label={t('certificates.extraWork')} tone="warning" />}
    </View>
  );
}

function LineCard({ line }: { line: CertificateLine }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View testID="certificate-line" style={[layout.card, styles.card]}>
      <LineTitle line={line} />
      <View style={styles.quantities}>
        {QUANTITIES.map((name) => (
          <View key={name} testID={name} style={styles.quantity}>
            <AppText figure variant="caption" tone="neutral">
              {t(`certificates.${name}`)}
            </AppText>
            <AppText figure variant="small" bold={name === 'period'}>
              {format.quantity(line[`${name}_qty`])}
            </AppText>
          </View>
        ))}
      </View>
      <View style={layout.row}>
        <AppText variant="small" tone="neutral" style={layout.fill}>
          {format.quantity(line.period_qty)} {line.unit} × {format.euro(line.unit_price)}
        </AppText>
        <AppText figure variant="title" tone="primary">
          {format.euro(line.amount)}
        </AppText>
      </View>
    </View>
  );
}

function LineTable({ lines }: { lines: readonly CertificateLine[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = (title: string, cell: (line: CertificateLine) => string): TableColumn<CertificateLine> => ({
    title,
    cell,
    width: 104,
    figure: true,
  });
  return (
    <DataTable
      rows={lines}
      keyOf={({ node_id }) => node_id}
      columns={[
        {
          title: t('certificates.item'),
          width: 240,
          grow: true,
          cell: (line) => <LineTitle line={line} variant="small" />,
        },
        { title: t('common.unit'), width: 56, cell: ({ unit }) => unit },
        ...QUANTITIES.map((name) =>
          figure(t(`certificates.${name}`), (line) => format.quantity(line[`${name}_qty`])),
        ),
        figure(t('common.unitPrice'), ({ unit_price }) => format.money(unit_price)),
        figure(t('common.amount'), ({ amount }) => format.money(amount)),
      ]}
    />
  );
}

interface CertificateLinesProps {
  lines: LineFilter['shown'];
  header: ReactElement;
  empty: EmptyStateProps | undefined;
}

/** Cards on a phone, and a table on a wide window. */
export function CertificateLines({ lines, header, empty }: CertificateLinesProps): ReactNode {
  return useIsWide() && lines.length > 0 ? (
    <>
      <View style={[layout.column, styles.header]}>{header}</View>
      <LineTable lines={lines} />
    </>
  ) : (
    <CardList items={lines} header={header} empty={empty} renderCard={(line) => <LineCard line={line} />} />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  title: { alignSelf: 'stretch' },
  card: { padding: space.md },
  quantities: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  quantity: { flexGrow: 1, minWidth: '23%' },
});
