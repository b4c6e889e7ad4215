import { documentsWith } from '@cbq/domain/documents';
import type { StoredDocument } from '@cbq/domain/models/document';
import { wordFilter } from '@cbq/domain/text';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemTitles } from '@/hooks/boq/useItemTitles';
import { useProjectId, useRows } from '@/hooks/core/useStore';

import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import { AddDocument } from './AddDocument';
import { DocumentCard } from './DocumentCard';
import { DocumentSheet } from './DocumentSheet';

/** The active project's documents. */
export function DocumentList(): ReactNode {
  const { t } = useTranslation();
  const project_id = useProjectId();
  const all = useRows('documents');
  const rows = useMemo(() => documentsWith(all, { project_id }), [all, project_id]);
  const titles = useItemTitles();
  const [query, setQuery] = useState('');
  const [opened, open] = useState<StoredDocument>();
  const matches = wordFilter(query);
  const empty = { icon: 'attach-file', title: t('documents.empty'), hint: t('documents.emptyHint') } as const;

  return (
    <>
      {rows.length > 0 && <SearchPanel label={t('common.search')} query={query} onQuery={setQuery} />}
      <AddDocument tags={{ project_id }}>
        {(start) => (
          <CardList
            items={rows.filter(({ name }) => matches(name))}
            renderCard={(row) => <DocumentCard row={row} item={titles.get(row.node_id)} onOpen={open} />}
            empty={rows.length === 0 ? empty : undefined}
            namesAdd
            add={{ label: t('documents.add'), onPress: start }}
          />
        )}
      </AddDocument>
      {opened && <DocumentSheet row={opened} onClose={() => open(undefined)} />}
    </>
  );
}
