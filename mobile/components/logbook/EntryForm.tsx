import type { EntryValues } from '@cbq/domain/certificates/entry-form';
import { sheetTotal } from '@cbq/domain/certificates/proof-lines';
import type { LogEntry } from '@cbq/domain/models/certificate';
import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useIsWide } from '@/hooks/core/useIsWide';
import { useRow } from '@/hooks/core/useStore';
import { useDeleteEntry } from '@/hooks/logbook/useDeleteEntry';
import { useEntryForm } from '@/hooks/logbook/useEntryForm';
import { useLogBook } from '@/hooks/logbook/useLogBook';
import { layout, palette } from '@/styles/theme';
import { goBack } from '@/utils/navigation';

import { IconButton } from '../buttons/IconButton';
import { Segments } from '../buttons/Segments';
import { TotalLine } from '../data/TotalLine';
import { BillItemField } from '../form/BillItemBox';
import { DayField, DecimalField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { FormulaKeys, type KeyTarget } from './FormulaKeys';
import { ProofSheetFields } from './ProofSheetFields';

const METHODS = ['sheet', 'plain'] as const;

function SheetTotal({ control, unit = '' }: { control: Control<EntryValues>; unit?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = sheetTotal(useWatch({ control, name: 'lines' }));
  return <TotalLine label={t('common.total')} value={`${format.quantity(total)} ${unit}`.trim()} />;
}

/** An entry with its proof sheet, so that measuring is one screen and one Save. */
export function EntryForm({ entry, itemId }: { entry?: LogEntry; itemId?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useIsWide();
  const state = useEntryForm(entry, itemId);
  const { form } = state;
  const deleteEntry = useDeleteEntry();
  const { control } = form;
  const [nodeId, method] = useWatch({ control, name: ['node_id', 'method'] });
  const unit = useRow('boq-nodes', nodeId)?.unit;
  const closed = useLogBook().closedThrough(nodeId);
  const [target, setTarget] = useState<KeyTarget>();

  const bin = entry && (
    <IconButton
      icon="delete-outline"
      label={t('common.delete')}
      color={palette.dangerDark}
      onPress={async () => (await deleteEntry(entry)) && goBack()}
    />
  );
  const footer = method === 'sheet' && (
    <>
      <SheetTotal control={control} unit={unit} />
      {target && !wide && <FormulaKeys target={target} />}
    </>
  );

  return (
    <FormScreen
      title={t(entry ? 'certificates.editEntry' : 'certificates.newEntry')}
      form={form}
      actions={bin}
      footer={footer}
    >
      <BillItemField control={control} name="node_id" label={t('certificates.item')} required />
      <View style={layout.columns}>
        <DayField
          control={control}
          name="date"
          label={t('common.date')}
          hint={closed && t('certificates.closedThrough', { day: format.day(closed) })}
          required
          style={layout.fill}
        />
        <TextField
          control={control}
          name="location"
          label={t('certificates.location')}
          onFocus={() => setTarget(undefined)}
          style={layout.fill}
        />
      </View>
      <Segments
        options={METHODS}
        value={method}
        labelOf={(option) => t(`certificates.method_${option}`)}
        onChange={(option) => {
          setTarget(undefined);
          form.setValue('method', option, { shouldDirty: true });
        }}
      />
      {method === 'sheet' ? (
        <ProofSheetFields {...state} onTarget={setTarget} />
      ) : (
        <DecimalField
          control={control}
          name="quantity"
          label={t('common.quantity')}
          hint={t('certificates.correctionHint')}
          suffix={unit}
          required
          signed
          onSubmitEditing={form.submit}
        />
      )}
    </FormScreen>
  );
}
