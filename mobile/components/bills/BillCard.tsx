import type { Boq } from '@cbq/domain/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBillActions } from '@/hooks/bills/useBillActions';
import { useOutline } from '@/hooks/boq/useOutline';
import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useFormat } from '@/hooks/core/useFormat';
import { useActor, useCanWrite } from '@/hooks/core/useStore';
import { space, TOUCH_SIZE } from '@/styles/theme';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { TotalLine } from '../data/TotalLine';
import { type MenuAction, MenuButton } from '../dialogs/ActionMenu';

export function BillCard({ bill, onRename }: { bill: Boq; onRename: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, project_id, title, version, locked } = bill;
  const { total } = useOutline(id);
  const editable = useCanWrite('boqs');
  const isAdmin = useActor().role === 'admin';
  const { lock, unlock, newVersion } = useBillActions(bill);
  const deleteBill = useDeleteRow('boqs');
  const actions: MenuAction[] = [
    {
      icon: 'bar-chart',
      label: t('detail.recap'),
      onPress: () => router.push(`/projects/${project_id}/boqs/recap/${id}`),
    },
    editable && { icon: 'edit', label: t('detail.rename'), onPress: onRename },
    editable && { icon: 'content-copy', label: t('detail.newVersion'), onPress: newVersion },
    editable && !locked && { icon: 'lock-outline', label: t('detail.lock'), onPress: lock },
    isAdmin && locked && { icon: 'lock-open', label: t('detail.unlock'), onPress: unlock },
    editable &&
      !locked && {
        icon: 'delete-outline',
        label: t('common.delete'),
        danger: true,
        onPress: () => deleteBill(bill, t('detail.deleteMessage', { version })),
      },
  ];

  return (
    <View>
      <RecordCard
        title={title}
        status={locked && { label: t('detail.locked'), tone: 'warning' }}
        onPress={() => router.push(`/projects/${project_id}/boqs/${id}`)}
      >
        <InfoLine icon="history" text={t('detail.version', { version })} />
        <View style={styles.total}>
          <TotalLine label={t('common.total')} value={format.euro(total)} />
        </View>
      </RecordCard>
      {/* Laid over the card, since a button cannot hold another. */}
      <View style={styles.menu}>
        <MenuButton title={title} actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { paddingRight: TOUCH_SIZE - space.sm },
  menu: { position: 'absolute', right: space.xs, bottom: space.sm },
});
