import { setFromRows, setWrites, type SetFromRows } from '@cbq/domain/library/set-from-rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useCandidates } from '@/hooks/library/useCandidates';
import { showNotice } from '@/utils/notices';

import { TextField, DecimalField, UnitField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Banner } from '../ui/Banner';

interface SaveAsSetProps {
  boqId: string;
  ids: string[];
  onClose: () => void;
}

export function SaveAsSetSheet({ boqId, ids, onClose }: SaveAsSetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const candidates = useCandidates(boqId, ids);
  const first = candidates[0]?.nodes[0];
  const form = useSchemaForm<SetFromRows>(
    setFromRows,
    { name: '', unit: first?.unit ?? '', base: first?.quantity },
    (values) => {
      workspace.write(setWrites(workspace.newId(), values, candidates));
      showNotice(t('library.setSaved'));
    },
  );
  const { control } = form;

  return (
    <FormSheet title={t('boq.saveAsSet')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} required autoFocus />
      <UnitField control={control} name="unit" label={t('common.unit')} />
      <DecimalField
        control={control}
        name="base"
        label={t('library.base')}
        hint={t('library.baseHint')}
        required
      />
      {candidates.some(({ known }) => !known) && <Banner message={t('library.setSavesItems')} />}
    </FormSheet>
  );
}
