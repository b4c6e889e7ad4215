import { libraryWrite } from '@cbq/domain/library/save-rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { attempt } from '@/hooks/core/attempt';
import { useFormat } from '@/hooks/core/useFormat';
import { useTable } from '@/hooks/core/useStore';
import { useCandidates } from '@/hooks/library/useCandidates';
import { useTicks } from '@/hooks/library/useTicks';
import { showNotice } from '@/utils/notices';

import { PushButton } from '../buttons/PushButton';
import { Sheet } from '../dialogs/Sheet';
import { Banner } from '../ui/Banner';
import { TickList } from './TickList';

interface SaveRowsProps {
  boqId: string;
  /** Rows, sections with all inside them, or without it the whole bill. */
  ids?: string[];
  onClose: () => void;
}

export function SaveToLibrarySheet({ boqId, ids, onClose }: SaveRowsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const workspace = useWorkspace();
  const library = useTable('library-items');
  const offered = useCandidates(boqId, ids).filter(
    ({ known, changes }) => !known || Object.keys(changes).length > 0,
  );
  // Overwriting a library item takes a deliberate tick.
  const ticks = useTicks((id) => !library.has(id));
  const chosen = offered.filter(({ id }) => ticks.has(id));
  const price = (value: string | null): string => (value ? format.euro(value) : t('library.noPrice'));
  const rows = offered.map(({ id, content, known }) => ({
    id,
    label: content.short_text,
    hint: known
      ? t('library.updates', {
          name: known.short_text,
          old: price(known.default_price),
          price: price(content.default_price ?? known.default_price),
        })
      : `${t('library.new')} · ${price(content.default_price)}`,
  }));
  const save = (): void => {
    if (!attempt(() => workspace.write(chosen.map(libraryWrite)))) return;
    showNotice(t('library.saved', { total: chosen.length }));
    onClose();
  };
  const footer = (
    <PushButton
      label={`${t('common.save')} (${chosen.length})`}
      disabled={chosen.length === 0}
      onPress={save}
    />
  );

  return (
    <Sheet
      title={t('library.saveRows')}
      onClose={onClose}
      tall={rows.length > 0}
      footer={rows.length > 0 && footer}
    >
      {rows.length > 0 ? (
        <TickList rows={rows} ticks={ticks} />
      ) : (
        <Banner message={t('library.nothingNew')} />
      )}
    </Sheet>
  );
}
