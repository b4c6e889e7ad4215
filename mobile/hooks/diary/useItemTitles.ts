import { indexById } from '@cbq/domain/collections';
import { useMemo } from 'react';

import { useItemChoices } from '../boq/useItemChoices';

/** The number and short text of an item of the active project. */
export function useItemTitles(): (nodeId: string | null) => string | undefined {
  const choices = useItemChoices();
  const items = useMemo(() => indexById(choices), [choices]);
  return (nodeId) => items.get(nodeId ?? '')?.label;
}
