import type { EntryValues } from '@cbq/domain/certificates/entry-form';
import { PROOF_SHEET_LINES } from '@cbq/domain/models/certificate';
import { memo, type ReactNode } from 'react';
import { type Control, useController, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/core/useIsWide';
import { useStableCallback } from '@/hooks/core/useStableCallback';
import { BLANK_LINE } from '@/hooks/logbook/useEntryForm';
import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { TextBox } from '../form/TextBox';
import { AppText } from '../ui/AppText';
import { FormulaBox } from './FormulaBox';
import type { KeyTarget } from './FormulaKeys';
import { LineResult, RESULT_WIDTH } from './LineResult';

// A formula with more characters than its box shows is written out below it.
const FITS_NARROW = 24;
const FITS_WIDE = 70;

/** Told which formula has the keyboard, or that none has. */
type OnTarget = (target: KeyTarget | undefined) => void;

interface LineProps {
  control: Control<EntryValues>;
  index: number;
  onTarget: OnTarget;
  onEnter: (index: number, from: 'text' | 'formula') => void;
  onRemove: (index: number) => void;
}

const Line = memo(function Line({ control, index, onTarget, onEnter, onRemove }: LineProps): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const number = index + 1;
  const text = useController({ control, name: `lines.${index}.text` });
  const formula = useController({ control, name: `lines.${index}.formula` });
  const inputFor = ({ field: { ref, value, onChange }, fieldState }: typeof text | typeof formula) =>
    ({
      ref,
      value,
      onChange,
      error: fieldState.error?.message,
      hideLabel: true,
      blurOnSubmit: false,
      returnKeyType: 'next',
      style: layout.fill,
    }) as const;

  return (
    <View style={styles.line}>
      <View style={layout.row}>
        <TextBox
          {...inputFor(text)}
          label={t('certificates.lineText', { number })}
          placeholder={t('common.description')}
          onFocus={() => onTarget(undefined)}
          onSubmitEditing={() => onEnter(index, 'text')}
        />
        <IconButton
          icon="close"
          label={t('certificates.removeLine', { number })}
          color={palette.textSecondary}
          onPress={() => onRemove(index)}
          style={styles.remove}
        />
      </View>
      <View style={layout.row}>
        <FormulaBox
          {...inputFor(formula)}
          label={t('certificates.lineFormula', { number })}
          placeholder={t('certificates.formulaExample')}
          onActive={onTarget}
          onSubmitEditing={() => onEnter(index, 'formula')}
        />
        <LineResult formula={formula.field.value} />
      </View>
      {formula.field.value.length > (wide ? FITS_WIDE : FITS_NARROW) && (
        <AppText variant="small" tone="neutral">
          {formula.field.value}
        </AppText>
      )}
    </View>
  );
});

/** The lines of a proof sheet. Enter leads from a description to its formula, and on to the next line. */
export function ProofLines({
  form,
  onTarget,
}: {
  form: UseFormReturn<EntryValues>;
  onTarget: OnTarget;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'lines' });
  const full = fields.length >= PROOF_SHEET_LINES;
  const add = (): void => append(BLANK_LINE, { focusName: `lines.${fields.length}.text` });

  const onEnter = useStableCallback((index: number, from: 'text' | 'formula') => {
    if (from === 'text') setFocus(`lines.${index}.formula`);
    else if (index + 1 < fields.length) setFocus(`lines.${index + 1}.text`);
    else if (!full) add();
  });
  const onRemove = useStableCallback((index: number) => {
    onTarget(undefined);
    if (fields.length > 1) remove(index);
    else replace([BLANK_LINE]);
  });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Line key={id} {...{ control, index, onTarget, onEnter, onRemove }} />
      ))}
      <PushButton
        label={t('certificates.addLine')}
        icon="add"
        variant="tinted"
        disabled={full}
        onPress={add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  remove: { marginLeft: RESULT_WIDTH - TOUCH_SIZE },
  line: { gap: space.xs, paddingLeft: space.sm, borderLeftWidth: 3, borderColor: palette.primaryLight },
});
