import { readTypedQuantity } from '@cbq/domain/typed-number';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type NodeSubject, useNodeForm } from '@/hooks/boq/useNodeForm';
import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { DecimalField, TextField, UnitField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { TextBox } from '../form/TextBox';
import { WhichNumber } from '../form/WhichNumber';

interface NodeSheetProps {
  boqId: string;
  subject: NodeSubject;
  mayPrice: boolean;
  onAdded: (ids: string[]) => void;
  onClose: () => void;
}

export function NodeSheet({ boqId, subject, mayPrice, onAdded, onClose }: NodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // Closed with the save, so that one render shows the new totals.
  const form = useNodeForm(boqId, subject, (ids) => {
    onAdded(ids);
    onClose();
  });
  const { field: quantity, fieldState } = useController({ control: form.control, name: 'quantity' });
  const reading = readTypedQuantity(quantity.value, format.language);
  const isNew = 'place' in subject;
  const { kind } = isNew ? subject : subject.node;
  const common = { control: form.control, onSubmitEditing: form.submit };

  return (
    <FormSheet title={t(`boq.${isNew ? 'new' : 'edit'}_${kind}`)} form={form} onClose={onClose}>
      <TextField {...common} name="short_text" label={t('common.shortText')} autoFocus={isNew} />
      {kind === 'item' && (
        <>
          <TextBox
            ref={quantity.ref}
            value={quantity.value}
            onChange={quantity.onChange}
            onSubmitEditing={form.submit}
            error={reading.kind === 'ambiguous' ? undefined : fieldState.error?.message}
            autoFocus={!isNew}
            label={t('common.quantity')}
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            hint={reading.kind === 'formula' ? `= ${format.quantity(reading.value)}` : t('boq.quantityHint')}
          >
            {reading.kind === 'ambiguous' && <WhichNumber reading={reading} onChoose={quantity.onChange} />}
          </TextBox>
          <View style={layout.columns}>
            <UnitField control={form.control} name="unit" label={t('common.unit')} style={layout.fill} />
            {mayPrice && (
              <DecimalField
                {...common}
                signed
                name="unit_price"
                label={t('common.unitPrice')}
                suffix="€"
                style={layout.fill}
              />
            )}
          </View>
        </>
      )}
      <TextField {...common} name="number" label={t('boq.number')} hint={t('boq.numberHint')} />
    </FormSheet>
  );
}
