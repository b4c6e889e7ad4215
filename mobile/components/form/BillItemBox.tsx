import type { ReactNode } from 'react';

import { useItemChoices } from '@/hooks/boq/useItemChoices';

import { ChoiceBox, type ChoiceBoxProps } from './ChoiceBox';
import { bind } from './fields';

/** One item out of the active project's bills, picked with search. Its value is the row's id. */
export function BillItemBox(props: Omit<ChoiceBoxProps, 'choices' | 'onCreate'>): ReactNode {
  return <ChoiceBox {...props} choices={useItemChoices()} />;
}

export const BillItemField = bind(BillItemBox);
