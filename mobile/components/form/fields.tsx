import type { ComponentType, ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { CheckBox } from './CheckBox';
import { ChoiceBox } from './ChoiceBox';
import { DayBox } from './DayBox';
import { DecimalBox } from './DecimalBox';
import { SelectBox } from './SelectBox';
import { TextBox } from './TextBox';
import { UnitBox } from './UnitBox';

type Field<Props> = <V extends FieldValues>(
  props: Omit<Props, 'value' | 'onChange' | 'error'> & { control: Control<V>; name: FieldPath<V> },
) => ReactNode;

/** Makes an input into a form's field, which takes `control` and `name` in place of a value. */
export function bind<Props>(Input: ComponentType<Props>): Field<Props> {
  return function BoundField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const bound = {
      ...props,
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Input {...(bound as unknown as Props & object)} />;
  };
}

export const TextField = bind(TextBox);
export const DecimalField = bind(DecimalBox);
export const DayField = bind(DayBox);
export const SelectField = bind(SelectBox);
export const UnitField = bind(UnitBox);
export const ChoiceField = bind(ChoiceBox);
export const CheckField = bind(CheckBox);
