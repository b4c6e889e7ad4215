import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useFormat } from '@/hooks/core/useFormat';
import { useActor } from '@/hooks/core/useStore';
import { type Bid, useOpenTender } from '@/hooks/tenders/useComparison';
import { useTenderActions } from '@/hooks/tenders/useTenderActions';
import { layout } from '@/styles/theme';
import { goBack } from '@/utils/navigation';

import { PushButton } from '../buttons/PushButton';
import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { TotalLine } from '../data/TotalLine';
import { type MenuAction, MenuButton } from '../dialogs/ActionMenu';
import { Group } from '../layout/Group';
import { Screen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';
import { bidPill, statusPill } from './pills';
import { TenderFacts } from './TenderFacts';

function BidCard({ bid, won, onPress }: { bid: Bid; won: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, priced, missing, total } = bid;
  return (
    <RecordCard title={name} status={bidPill(t, bid)} onPress={onPress}>
      {won && <InfoLine icon="emoji-events" text={t('tenders.winner')} />}
      <InfoLine
        icon="edit-note"
        text={
          priced > 0 ? t('tenders.pricedOf', { priced, count: priced + missing }) : t('tenders.noOfferHint')
        }
      />
      {priced > 0 && <TotalLine label={t('common.total')} value={format.euro(total)} />}
    </RecordCard>
  );
}

export function TenderScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, tender, bids } = useOpenTender();
  const { id, project_id, title, status } = tender;
  const { close, reopen, withdraw, shareSheet, sharing } = useTenderActions(tender);
  const isAdmin = useActor().role === 'admin';
  const deleteTender = useDeleteRow('tenders');
  const edit = (): void => router.push(`/projects/${project_id}/tenders/edit/${id}`);
  const remove = async (): Promise<void> => {
    if (await deleteTender(tender, t('tenders.deleteMessage'))) goBack();
  };
  const actions: MenuAction[] = [
    { icon: 'edit', label: t('tenders.edit'), onPress: edit },
    status === 'open' && {
      icon: 'lock-outline',
      label: t('tenders.close'),
      detail: t('tenders.closeHint'),
      onPress: close,
    },
    status === 'closed' && { icon: 'lock-open', label: t('tenders.reopen'), onPress: reopen },
    status === 'awarded' && isAdmin && { icon: 'undo', label: t('tenders.withdraw'), onPress: withdraw },
    status !== 'awarded' && {
      icon: 'delete-outline',
      label: t('common.delete'),
      danger: true,
      onPress: remove,
    },
  ];

  return (
    <Screen
      scroll
      title={title}
      state={state}
      actions={<MenuButton title={title} actions={actions} />}
      footer={
        bids.length > 0 && (
          <PushButton
            label={t('tenders.compare')}
            icon="compare-arrows"
            onPress={() => router.push(`/projects/${project_id}/tenders/${id}/compare`)}
          />
        )
      }
    >
      <View style={layout.columns}>
        <View style={[layout.fill, layout.tightStack]}>
          <TenderFacts tender={tender} />
        </View>
        <Pill {...statusPill(t, tender)} />
      </View>
      <PushButton
        label={t('tenders.sheet')}
        icon="ios-share"
        variant="tinted"
        busy={sharing}
        onPress={shareSheet}
      />
      <Group title={t('tenders.bidders')}>
        {bids.map((bid) => (
          <BidCard
            key={bid.partnerId}
            bid={bid}
            won={bid.partnerId === tender.awarded_partner_id}
            onPress={() => router.push(`/projects/${project_id}/tenders/${id}/offers/${bid.partnerId}`)}
          />
        ))}
        {bids.length === 0 && (
          <EmptyState icon="groups" title={t('tenders.noBidders')} hint={t('tenders.noBiddersHint')}>
            <PushButton label={t('tenders.addBidder')} icon="add" variant="add" onPress={edit} />
          </EmptyState>
        )}
      </Group>
    </Screen>
  );
}
