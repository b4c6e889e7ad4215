import { hasInvalidFormula } from '@cbq/domain/certificates/proof-lines';
import type { LogEntry } from '@cbq/domain/models/certificate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';
import { layout } from '@/styles/theme';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { AppText } from '../ui/AppText';
import type { PillProps } from '../ui/Pill';

interface EntryCardProps {
  entry: LogEntry;
  title: string;
  certified: boolean;
  onPress?: () => void;
}

export function EntryCard({ entry, title, certified, onPress }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useRow('boq-nodes', entry.node_id)?.unit;
  const sheet = useRow('proof-sheets', entry.proof_sheet_id);
  const status: PillProps | false = certified
    ? { label: t('certificates.certified'), tone: 'success' }
    : hasInvalidFormula(sheet?.lines ?? []) && { label: t('certificates.invalidFormula'), tone: 'danger' };

  return (
    <RecordCard title={title} status={status} onPress={onPress}>
      <InfoLine icon="place" text={entry.location} />
      <InfoLine icon="functions" text={sheet && (sheet.title || t('certificates.proofSheet'))} />
      <View style={layout.row}>
        <View style={layout.fill}>
          <InfoLine icon="event" text={format.day(entry.date)} />
        </View>
        <AppText figure variant="heading" tone="primary" style={styles.quantity}>
          {format.quantity(sheet?.total ?? entry.quantity)} {unit}
        </AppText>
      </View>
    </RecordCard>
  );
}

const styles = StyleSheet.create({ quantity: { maxWidth: '60%' } });
