import { type ReactNode, useState } from 'react';

import { ChoiceSheet, type ChoiceSheetProps } from '../dialogs/ChoiceSheet';
import type { InputProps } from './FieldFrame';
import { OpenerBox } from './OpenerBox';

export type ChoiceBoxProps = InputProps<string | null> &
  Pick<ChoiceSheetProps, 'choices' | 'noneLabel' | 'onCreate' | 'searchLabel'> & { disabled?: boolean };

/** One record out of many, picked in a sheet with search. */
export function ChoiceBox({
  value,
  onChange,
  choices,
  noneLabel,
  onCreate,
  searchLabel,
  ...box
}: ChoiceBoxProps): ReactNode {
  const [open, setOpen] = useState(false);
  const text = choices.find(({ id }) => id === value)?.label;
  return (
    <>
      <OpenerBox
        {...box}
        text={text}
        placeholder={noneLabel}
        icon="expand-more"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          {...{ choices, value, noneLabel, onCreate, searchLabel }}
          title={box.label}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
