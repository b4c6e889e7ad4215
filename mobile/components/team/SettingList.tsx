import type { Row, RowInput } from '@cbq/domain/models';
import { checkNameFree } from '@cbq/domain/team';
import { compareText } from '@cbq/domain/text';
import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useRows } from '@/hooks/core/useStore';

import { CardList } from '../data/CardList';
import { MenuRow } from '../data/MenuRow';
import { DeleteRow } from '../form/DeleteRow';
import { FormSheet } from '../form/FormSheet';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';

type Listed = 'units' | 'invoice-series';

interface SettingListProps<R extends Listed> {
  resource: R;
  icon: IconName;
  texts: Record<'title' | 'hint' | 'add' | 'edit' | 'afterDelete', string>;
  detailOf: (row: Row<R>) => string;
  /** The last row cannot be deleted. */
  keepOne?: boolean;
  renderFields: (control: Control<RowInput<R>>) => ReactNode;
}

function EntrySheet<R extends Listed>({
  resource,
  texts,
  keepOne,
  renderFields,
  row,
  onClose,
}: SettingListProps<R> & { row: Row<R> | undefined; onClose: () => void }): ReactNode {
  const rows = useRows(resource);
  const form = useRowForm(resource, row, {}, (entry) => checkNameFree(rows, entry));
  return (
    <FormSheet title={row ? texts.edit : texts.add} form={form} onClose={onClose}>
      {renderFields(form.control)}
      {!(keepOne && rows.length === 1) && (
        <DeleteRow resource={resource} row={row} message={texts.afterDelete} onDeleted={onClose} />
      )}
    </FormSheet>
  );
}

/** A short list of named settings, each edited in a sheet. */
export function SettingList<R extends Listed>(props: SettingListProps<R>): ReactNode {
  const { resource, icon, texts, detailOf } = props;
  const rows = [...useRows(resource)].sort((a, b) => compareText(a.name, b.name));
  const [editing, setEditing] = useState<{ row?: Row<R> }>();
  const { t } = useTranslation();
  return (
    <Screen title={texts.title}>
      <CardList
        items={rows}
        header={<Banner message={texts.hint} />}
        renderCard={(row) => (
          <MenuRow icon={icon} label={row.name} detail={detailOf(row)} onPress={() => setEditing({ row })} />
        )}
        empty={{ icon, title: t('team.emptyList') }}
        add={{ label: texts.add, onPress: () => setEditing({}) }}
      />
      {editing && <EntrySheet {...props} row={editing.row} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
