import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useCanWrite, useProjectId, useRow, useTable } from '@/hooks/core/useStore';
import { useEntryList } from '@/hooks/logbook/useEntryList';
import { useLogBook, useOpenEntry } from '@/hooks/logbook/useLogBook';

import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import { SummaryStrip } from '../data/SummaryStrip';
import { BillItemBox } from '../form/BillItemBox';
import { EntryCard } from './EntryCard';

export function EntryList(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const projectId = useProjectId();
  const { query, setQuery, itemId, setItemId, entries, titles, measured } = useEntryList();
  const item = useRow('boq-nodes', itemId);
  const book = useLogBook();
  const open = useOpenEntry();
  const isEmpty = useTable('log-entries').size === 0;
  const hasItems = titles.size > 0;
  const canAdd = useCanWrite('log-entries') && hasItems;

  const summary = item && measured && (
    <SummaryStrip
      figures={[
        { label: t('certificates.measured'), value: `${format.quantity(measured)} ${item.unit}` },
        { label: t('certificates.contracted'), value: `${format.quantity(item.quantity)} ${item.unit}` },
      ]}
    />
  );
  const hint = t(hasItems ? 'certificates.noEntriesHint' : 'certificates.needsBill');
  const add = (): void =>
    router.push({
      pathname: '/projects/[projectId]/log-entries/create',
      params: { projectId, ...(itemId && { item: itemId }) },
    });

  return (
    <>
      {!isEmpty && (
        <SearchPanel
          label={t('certificates.searchEntries')}
          query={query}
          onQuery={setQuery}
          filtering={!!itemId}
        >
          <BillItemBox
            label={t('certificates.item')}
            noneLabel={t('common.all')}
            value={itemId}
            onChange={setItemId}
          />
        </SearchPanel>
      )}
      <CardList
        items={entries}
        header={summary || undefined}
        renderCard={(entry) => (
          <EntryCard
            entry={entry}
            title={titles.get(entry.node_id) ?? ''}
            certified={book.isCertified(entry)}
            onPress={() => open(entry)}
          />
        )}
        empty={isEmpty ? { icon: 'straighten', title: t('certificates.noEntries'), hint } : undefined}
        namesAdd
        add={canAdd && { label: t('certificates.newEntry'), onPress: add }}
      />
    </>
  );
}
