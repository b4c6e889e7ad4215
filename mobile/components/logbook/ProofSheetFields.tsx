import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTable } from '@/hooks/core/useStore';
import type { EntryFormState } from '@/hooks/logbook/useEntryForm';
import { useSheetChoices } from '@/hooks/logbook/useSheetChoices';

import { PushButton } from '../buttons/PushButton';
import { ChoiceSheet, type ChoiceSheetProps } from '../dialogs/ChoiceSheet';
import { TextField } from '../form/fields';
import { Banner } from '../ui/Banner';
import { ProofLines } from './ProofLines';
import { ProofTable } from './ProofTable';

function SheetChooser(props: Pick<ChoiceSheetProps, 'value' | 'onChoose' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceSheet
      {...props}
      title={t('certificates.proofSheet')}
      noneLabel={t('certificates.newSheet')}
      choices={useSheetChoices()}
    />
  );
}

/** The proof sheet editor. One sheet may serve several entries, as one wall is both plastered and painted. */
export function ProofSheetFields({
  form,
  sheet,
  sharedWith,
  sheetCertified,
  chooseSheet,
  onTarget,
}: EntryFormState & Pick<ComponentProps<typeof ProofLines>, 'onTarget'>): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const anySheets = useTable('proof-sheets').size > 0;
  const choose = (): void => {
    onTarget(undefined);
    setChoosing(true);
  };

  return (
    <>
      {sheet && sheetCertified ? (
        <>
          <Banner icon="lock-outline" message={t('certificates.sheetCertified')} />
          <ProofTable sheet={sheet} />
        </>
      ) : (
        <>
          {sharedWith > 0 && (
            <Banner tone="warning" message={t('certificates.sheetShared', { count: sharedWith })} />
          )}
          <ProofLines form={form} onTarget={onTarget} />
          <TextField
            control={form.control}
            name="title"
            label={t('certificates.sheetTitle')}
            onFocus={() => onTarget(undefined)}
          />
        </>
      )}
      {anySheets && (
        <PushButton label={t('certificates.otherSheet')} icon="link" variant="text" onPress={choose} />
      )}
      {choosing && (
        <SheetChooser value={sheet?.id ?? null} onChoose={chooseSheet} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
