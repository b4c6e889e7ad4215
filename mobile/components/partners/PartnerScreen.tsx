import type { Row } from '@cbq/domain/models';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCanRead, useCanWrite } from '@/hooks/core/useStore';
import { usePartnerActions } from '@/hooks/partners/usePartnerActions';
import { palette } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { MenuButton } from '../dialogs/ActionMenu';
import { DocumentsGroup } from '../documents/DocumentsGroup';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { PartnerDetails } from './PartnerDetails';

const TABS = ['Details', 'Documents'] as const;

export function PartnerScreen({ partner }: { partner: Row<'partners'> }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Details');
  const { setArchived, remove } = usePartnerActions(partner);
  const editable = useCanWrite('partners');
  const hasDocuments = useCanRead('documents');
  const { id, name, archived } = partner;

  const actions = editable && (
    <>
      <IconButton icon="edit" label={t('common.edit')} onPress={() => router.push(`/partners/edit/${id}`)} />
      <MenuButton
        title={name}
        actions={[
          !archived && {
            icon: 'inventory-2',
            label: t('partners.archive'),
            onPress: () => setArchived(true),
          },
          { icon: 'delete-outline', label: t('common.delete'), danger: true, onPress: remove },
        ]}
      />
    </>
  );
  const restore = editable
    ? { label: t('partners.unarchive'), onPress: () => setArchived(false) }
    : undefined;

  return (
    <Screen title={name} actions={actions} scroll>
      {archived && (
        <Banner tone="warning" icon="inventory-2" message={t('partners.archivedNote')} action={restore} />
      )}
      {hasDocuments && (
        <View role="tablist" style={styles.tabs}>
          {TABS.map((each) => (
            <PushButton
              key={each}
              role="tab"
              aria-selected={each === tab}
              label={t(`partners.tab${each}`)}
              variant="text"
              onPress={() => setTab(each)}
              style={[styles.tab, each === tab && styles.selected]}
            />
          ))}
        </View>
      )}
      {tab === 'Details' ? <PartnerDetails partner={partner} /> : <DocumentsGroup tag={{ partner_id: id }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, borderRadius: 0, borderBottomWidth: 2, borderColor: palette.border },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryFaint },
});
