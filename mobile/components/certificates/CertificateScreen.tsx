import type { Certificate } from '@cbq/domain/models/certificate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCertificateActions } from '@/hooks/certificates/useCertificateActions';
import { useHeading } from '@/hooks/certificates/useHeading';
import { useLineFilter } from '@/hooks/certificates/useLineFilter';
import { useSeries, useStatement } from '@/hooks/certificates/useStatement';
import { useFormat } from '@/hooks/core/useFormat';
import { useOpenEntry } from '@/hooks/logbook/useLogBook';
import { layout } from '@/styles/theme';

import { Segments } from '../buttons/Segments';
import { SearchPanel } from '../data/SearchPanel';
import { type MenuAction, MenuButton } from '../dialogs/ActionMenu';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Pill } from '../ui/Pill';
import { CertificateFooter } from './CertificateFooter';
import { CertificateLines } from './CertificateLines';
import { PeriodSheet } from './PeriodSheet';

export function CertificateScreen({ row }: { row: Certificate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // In its series, a draft that is not sent yet has a number too.
  const certificate = useSeries(row.boq_id).find(({ id }) => id === row.id) ?? row;
  const { title, period, status } = useHeading(certificate);
  const { lines, obstacles, total } = useStatement(certificate);
  const { query, setQuery, views, view, setView, shown } = useLineFilter(certificate, lines);
  const actions = useCertificateActions(certificate, total);
  const { editable, reopen, remove } = actions;
  const openEntry = useOpenEntry();
  const [editing, setEditing] = useState(false);

  const menu: MenuAction[] = [
    editable && {
      icon: 'date-range',
      label: t('certificates.changePeriod'),
      onPress: () => setEditing(true),
    },
    reopen && { icon: 'lock-open', label: t('certificates.reopen'), onPress: reopen },
    remove && { icon: 'delete-outline', label: t('common.delete'), danger: true, onPress: remove },
  ];
  const header = (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <AppText variant="small" tone="neutral" style={layout.fill}>
          {t('certificates.itemCount', { count: shown.length, figure: format.decimal(shown.length) })}
        </AppText>
        <Pill {...status} />
      </View>
      {obstacles.map(({ refusal, entry }) => (
        <Banner
          key={refusal.code}
          tone="warning"
          message={refusal.text(format.language)}
          action={entry && { label: t('certificates.show'), onPress: () => openEntry(entry) }}
        />
      ))}
    </View>
  );
  const nothingMeasured = {
    icon: 'straighten',
    title: t('certificates.noLines'),
    hint: t('certificates.noLinesHint'),
  } as const;

  return (
    <Screen
      title={title}
      subtitle={period}
      actions={<MenuButton title={title} actions={menu} />}
      footer={<CertificateFooter certificate={certificate} actions={actions} />}
    >
      <SearchPanel
        label={t('certificates.searchItems')}
        query={query}
        onQuery={setQuery}
        filtering={view !== 'measured'}
      >
        <Segments
          options={views}
          value={view}
          labelOf={(option) => t(`certificates.view_${option}`)}
          onChange={setView}
        />
      </SearchPanel>
      <CertificateLines
        lines={shown}
        header={header}
        empty={lines.length === 0 && !query ? nothingMeasured : undefined}
      />
      {editing && <PeriodSheet draft={certificate} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
