import type { Row, RowInput } from '@cbq/domain/models';
import { checkNameFree } from '@cbq/domain/team';
import { wordFilter } from '@cbq/domain/text';
import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type NamedResource, useNamedRows } from '@/hooks/core/useNamedRows';
import { useRowForm } from '@/hooks/core/useRowForm';
import { useCanWrite, useRows } from '@/hooks/core/useStore';

import { DeleteRow } from '../form/DeleteRow';
import { FormSheet } from '../form/FormSheet';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { CardList } from './CardList';
import { FigureCard } from './FigureCard';
import { SearchPanel } from './SearchPanel';

interface NamedListProps<R extends NamedResource> {
  resource: R;
  icon: IconName;
  texts: {
    add: string;
    empty?: string;
    emptyHint?: string;
    /** Stands above the list. */
    about?: string;
    /** What deleting a row does to the records that use it. */
    afterDelete?: string;
  };
  /** Each name is used once. */
  unique?: boolean;
  /** The last row cannot be deleted. */
  keepOne?: boolean;
  detailsOf: (row: Row<R>) => (string | null | undefined)[];
  renderFields: (control: Control<RowInput<R>>, row: Row<R> | undefined) => ReactNode;
}

function NamedSheet<R extends NamedResource>({
  list: { resource, texts, unique, keepOne, renderFields },
  row,
  onClose,
}: {
  list: NamedListProps<R>;
  row: Row<R> | undefined;
  onClose: () => void;
}): ReactNode {
  const rows = useRows(resource);
  const form = useRowForm(resource, row, {}, (entry) => unique && checkNameFree(rows, entry));
  return (
    <FormSheet title={row?.name ?? texts.add} form={form} onClose={onClose}>
      {renderFields(form.control, row)}
      {!(keepOne && rows.length === 1) && (
        <DeleteRow resource={resource} row={row} message={texts.afterDelete} onDeleted={onClose} />
      )}
    </FormSheet>
  );
}

/** Records that are little more than a name, with search. Each is edited in a sheet. */
export function NamedList<R extends NamedResource>(list: NamedListProps<R>): ReactNode {
  const { resource, icon, texts, detailsOf } = list;
  const { t } = useTranslation();
  const all = useNamedRows(resource);
  const writes = useCanWrite(resource);
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<{ row?: Row<R> }>();
  const matches = wordFilter(query);
  return (
    <>
      {(all.length > 1 || query !== '') && (
        <SearchPanel label={t('common.search')} query={query} onQuery={setQuery} />
      )}
      <CardList
        items={query ? all.filter((row) => matches([row.name, ...detailsOf(row)].join(' '))) : all}
        renderCard={(row) => (
          <FigureCard
            title={row.name}
            details={detailsOf(row)}
            onPress={writes ? () => setOpen({ row }) : undefined}
          />
        )}
        header={texts.about ? <Banner message={texts.about} /> : undefined}
        empty={
          all.length === 0
            ? { icon, title: texts.empty ?? t('common.emptyList'), hint: texts.emptyHint }
            : undefined
        }
        namesAdd
        add={writes && { label: texts.add, onPress: () => setOpen({}) }}
      />
      {open && <NamedSheet list={list} row={open.row} onClose={() => setOpen(undefined)} />}
    </>
  );
}
