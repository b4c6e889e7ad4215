import { compareText } from '@cbq/domain/text';
import { STANDARD_UNITS } from '@cbq/domain/units';
import type { ReactNode } from 'react';

import { useRows } from '@/hooks/core/useStore';

import { SelectBox, type SelectBoxProps } from './SelectBox';

const rank = (unit: string): number => STANDARD_UNITS.findIndex(({ name }) => name === unit) + 1 || Infinity;

/** The company's units, the common ones first. A row keeps a unit that the list lacks. */
export function UnitBox(props: Omit<SelectBoxProps, 'options'>): ReactNode {
  const names = useRows('units')
    .map(({ name }) => name)
    .sort((a, b) => rank(a) - rank(b) || compareText(a, b));
  const options = [...new Set(['', ...names, props.value ?? ''])]
    .filter((value) => value || !props.required)
    .map((value) => ({ value, label: value || '—' }));
  return <SelectBox {...props} options={options} />;
}
